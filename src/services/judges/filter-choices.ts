import nationalities from '@data/nationalities.json';
import type { RateContext } from '@/interfaces/api/grant-rates';
import { NAMED_PERIODS } from '@/interfaces/grant-rate';
import type { PickerOption } from '@/interfaces/picker';
import { markedYear } from '@/pipes/grant-rate';
import { language, t } from '@/services/language/language';

const NAMES = new Map(nationalities.map((country) => [country.code, country]));

/** "All countries", then those with figures and the chosen one, each found by its name in either language. */
export function countryChoices(context: RateContext | undefined, chosen: string): PickerOption[] {
  const countries = new Map(context?.countries.map(({ code, name }) => [code, name]));
  if (chosen && !countries.has(chosen)) countries.set(chosen, chosen);

  const choices = [...countries].map(([value, name]) => {
    const names = NAMES.get(value) ?? { en: name, es: name };
    return { value, label: names[language.value] || name, aliases: `${names.en} ${names.es}` };
  });
  return [{ value: '', label: t('judges.allCountries') }, ...choices];
}

export function periodChoices(context: RateContext | undefined, chosen: string): PickerOption[] {
  const { years = { from: 1, to: 0 }, partialYears = [] } = context?.source ?? {};
  const single = new Set(Array.from({ length: years.to - years.from + 1 }, (_, back) => years.to - back));
  if (Number(chosen)) single.add(Number(chosen));
  return [
    ...NAMED_PERIODS.map((value) => ({ value, label: t(`judges.periods.${value}`) })),
    ...[...single].map((year) => ({ value: String(year), label: markedYear(year, partialYears) })),
  ];
}
