import { wordlist as en } from '@scure/bip39/wordlists/english.js';
import { wordlist as es } from '@scure/bip39/wordlists/spanish.js';
import type { Language } from '@/interfaces/language';
import { foldText } from '@/interfaces/typed-text';

/** Each of BIP 39's lists has 2,048 words, so six give 66 bits. */
export const PASSPHRASE_WORDS = 6;
const LISTS = { en, es };

export function makePassphrase(language: Language): string[] {
  const list = LISTS[language];
  // 2,048 divides 65,536, so every word is equally likely.
  const picks = [...crypto.getRandomValues(new Uint16Array(PASSPHRASE_WORDS))];
  return picks.flatMap((pick) => list[pick % list.length]?.normalize() ?? []);
}

const wordsOf = (typed: string) => foldText(typed).match(/[a-z]+/g) ?? [];

/** What `age` is given: the letters alone, in lower case and without accents, however they were typed. */
export const agePassphrase = (typed: string) => wordsOf(typed).join('');

/** After a refusal, the words that were most likely copied wrong. */
export function unknownWords(typed: string): string[] {
  const words = wordsOf(typed);
  const known = new Set([...en, ...es].map(foldText));
  return words.length === PASSPHRASE_WORDS ? words.filter((word) => !known.has(word)) : [];
}
