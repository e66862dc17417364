import nationalities from '../../data/nationalities.json';

const SYLLABLES = ['ba', 'ce', 'di', 'fo', 'gu', 'la', 'mé', 'ni', 'ño', 'ru', 'sa', 'to'];
const letter = (index: number) => String.fromCharCode(65 + (index % 26));
const digits = (index: number, base: number) =>
  [index, index / base, index / base ** 2].map((n) => Math.floor(n) % base);

/** No real court has a code that begins with Q or Z. */
export const COURTS = Array.from({ length: 70 }, (_, index) => ({
  code: `Q${letter(index / 26)}${letter(index)}`,
  city: `SAMPLETOWN ${letter(index / 26)}${letter(index).toLowerCase()}`,
}));

/** Names that are plainly made up, with the accents and apostrophes of real ones. */
export function inventedJudges(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const surname = digits(index, SYLLABLES.length).map((digit) => SYLLABLES[digit]);
    return {
      code: `${index % 10}${letter(index / 10)}${letter(index / 260)}`,
      name: `${index % 7 === 0 ? "O'" : ''}Sample${surname.join('')}, Pat ${letter(index)}.`,
      court: COURTS[Math.floor(index / 4) % COURTS.length]?.code ?? '',
      grantShare: 0.05 + ((index * 37) % 80) / 100,
    };
  });
}

export const PLACEHOLDER_JUDGES = [
  { code: 'CLR', name: 'Clerical Transfer Code' },
  { code: 'XXX', name: 'Former Immigration Judge' },
  { code: 'VJ1', name: 'Visiting Judge 1' },
  { code: 'X01', name: 'Sampletown Detail Judge 1' },
  { code: 'SD1', name: 'Status Docket' },
  { code: 'TTT', name: 'Ltest SR., Ftest M.' },
];

const MOST_COMMON = ['ES', 'GT', 'HO', 'MX', 'CH', 'VE', 'NA'];

/** EOIR's own nationality codes, the most common first. */
export const COUNTRIES = [
  ...nationalities.filter(({ code }) => MOST_COMMON.includes(code)),
  ...nationalities.filter(({ code }) => !MOST_COMMON.includes(code)),
];
