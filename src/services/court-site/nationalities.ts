import demonyms from '@data/demonyms.json';
import nationalities from '@data/nationalities.json';
import type { Language } from '@/interfaces/language';
import type { PickerOption } from '@/interfaces/picker';

/** Countries for which EOIR has two codes. A case is found only under the one in its record. */
const TWINS = ['BZ BS', 'CC CB', 'DC CG', 'NL HL', 'BN DM', 'BO UV', 'SC SK'].map((pair) => pair.split(' '));

const DEMONYMS: Partial<Record<string, string>> = demonyms;

const byCode = (code: string | undefined) => nationalities.find((nationality) => nationality.code === code);

export function nationalityOptions(language: Language): PickerOption[] {
  const active = nationalities.filter((nationality) => nationality.active);
  const isShared = (name: string) => active.filter((nationality) => nationality[language] === name).length > 1;
  return active
    .map(({ code, ...names }) => ({
      value: code,
      label: isShared(names[language]) ? `${names[language]} (${code})` : names[language],
      aliases: `${names.es} ${names.en} ${DEMONYMS[code] ?? ''}`,
    }))
    .sort((a, b) => a.label.localeCompare(b.label, language));
}

export const nationalityName = (code: string, language: Language) => byCode(code)?.[language] ?? code;

export function twinNationality(code: string): string | undefined {
  return TWINS.find((pair) => pair.includes(code))?.find((other) => other !== code);
}

/** The court's form is matched on its whole wording: a loose match takes British Indian Ocean Territory for India. */
export const courtFormOption = (code: string) => `${byCode(code)?.courtName ?? ''} (${code})`;
