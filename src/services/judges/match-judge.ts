import { foldText } from '@/interfaces/typed-text';

const NOT_A_NAME = /^(hon|honorable|judge|ij|jueza?|jr|sr|ii|iii|iv)$/;

function wordsOf(text: string): string[] {
  const words =
    foldText(text)
      .replace(/['’`]/g, '')
      .match(/\p{L}+/gu) ?? [];
  return words.filter((word) => !NOT_A_NAME.test(word));
}

/** The first names must be equal. A middle name may be missing or an initial on either side, but not another. */
function sameGivenNames([first, ...middle]: string[], [otherFirst, ...otherMiddle]: string[]): boolean {
  const agrees = (word: string, other = word) => word === other || word === other[0] || other === word[0];
  return first !== undefined && first === otherFirst && middle.every((word, at) => agrees(word, otherMiddle[at]));
}

/** Surname and given names, from "Last, First" or else, as typed from a notice, from "First Last". */
function parts(name: string, surnameWords: number): [surname: string[], given: string[]] {
  const [before = '', ...after] = name.split(',');
  const [words, given] = [wordsOf(before), wordsOf(after.join(' '))];
  return given.length > 0 ? [words, given] : [words.slice(-surnameWords), words.slice(0, -surnameWords)];
}

/** The judge that a hearing names, if exactly one fits. Another judge's figures would be worse than none. */
export function matchJudge<Judge extends { name: string }>(name: string, judges: Judge[]): Judge | undefined {
  const letters = wordsOf(name).join('');
  const matches = judges.filter((judge) => {
    const [surname, given] = parts(judge.name, 1);
    if (!letters.includes(surname.join(''))) return false;
    const [namedSurname, namedGiven] = parts(name, surname.length);
    return surname.join('') === namedSurname.join('') && sameGivenNames(given, namedGiven);
  });
  return matches.length === 1 ? matches[0] : undefined;
}
