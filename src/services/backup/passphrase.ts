import { wordlist as en } from '@scure/bip39/wordlists/english.js';
import { wordlist as es } from '@scure/bip39/wordlists/spanish.js';
import type { Language } from '@/interfaces/language';
import { foldText } from '@/interfaces/typed-text';

/** Each of BIP 39's lists leaves over 2,000 words, so six give 65 bits. */
const PASSPHRASE_WORDS = 6;
const LISTS = { en, es };

/** Not for a frightened person to write down, read out to a relative, or be found with. */
const NEVER_GIVEN = new Set(
  `aborto abuso bomba cadaver cancer carcel celda coger crimen culpa delito desnudo droga exilio fusil gordo guerra ilegal
  matar morir muerte negro orgia preso prision rapto raza rehen sexo terror tonto tumba tumor abuse alien arrest assault
  attack bomb border bullet crime cruel deny dumb execute exile fatal guilt gun illegal pistol police prison rifle ugly
  weapon`.split(/\s+/),
);

export function makePassphrase(language: Language): string[] {
  const list = LISTS[language];
  const words: string[] = [];
  while (words.length < PASSPHRASE_WORDS) {
    // 2,048 divides 65,536, so every word is equally likely.
    const [pick = 0] = crypto.getRandomValues(new Uint16Array(1));
    const word = list[pick % list.length];
    if (word && !NEVER_GIVEN.has(foldText(word))) words.push(word.normalize());
  }
  return words;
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
