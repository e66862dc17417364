import { withoutSeparators } from '@/interfaces/typed-text';

const inThrees = (characters: string) => characters.replace(/(.{3})(?=.)/g, '$1-');

export const fullANumber = (aNumber: string) => `A ${inThrees(aNumber)}`;

export const maskedANumber = (aNumber: string) => `A ••••• ${aNumber.slice(-4)}`;

/** Groups the digits in threes while they are typed. Anything else is left for the form to explain. */
export function groupedANumber(typed: string): string {
  const [, digits] = /^(?:(?:a|uscis)[#:]*)?(\d+)$/i.exec(withoutSeparators(typed)) ?? [];
  return digits ? inThrees(digits) : typed;
}
