import { foldText } from '@/interfaces/typed-text';

const NOT_A_NAME = /^(hon|honorable|judge|ij|jueza?|jr|sr|ii|iii|iv)$/;
/** EOIR tells one judge's two entries apart by a code, as in "Example, Pat (PE1)". */
const CODE = /\(.*?\)/g;

function wordsOf(text: string): string[] {
  const words =
    foldText(text)
      .replace(/['’`]/g, '')
      .match(/\p{L}+/gu) ?? [];
  return words.filter((word) => !NOT_A_NAME.test(word));
}

/** The words before and after the comma of "Last, First". Without a comma, all are before it. */
function readName(text: string) {
  const [before = '', ...after] = text.replace(CODE, '').split(',');
  return { text: foldText(text), before: wordsOf(before), after: wordsOf(after.join(' ')) };
}
type Name = ReturnType<typeof readName>;

const asSpoken = ({ before, after }: Name) => [...after, ...before].join('');
const asListed = ({ before, after }: Name) => [...before, ...after].join('');

/** Surname and given names, from "Last, First" or else, as typed from a notice, from "First Last". */
function parts({ before, after }: Name, surnameWords: number): [surname: string[], given: string[]] {
  return after.length > 0 ? [before, after] : [before.slice(-surnameWords), before.slice(0, -surnameWords)];
}

/** The first names must be equal. A middle name may be missing or an initial on either side, but not another. */
function sameGivenNames([first, ...middle]: string[], [otherFirst, ...otherMiddle]: string[]): boolean {
  const agrees = (word: string, other = word) => word === other || word === other[0] || other === word[0];
  return first !== undefined && first === otherFirst && middle.every((word, at) => agrees(word, otherMiddle[at]));
}

/** The ways in which a hearing's name can be a listed one, the surest first. */
const LIKENESSES: ((named: Name, listed: Name) => boolean)[] = [
  (named, listed) => named.text === listed.text,
  (named, listed) =>
    asSpoken(named) === asSpoken(listed) || (named.after.length === 0 && asListed(named) === asListed(listed)),
  (named, listed) => {
    const [surname, given] = parts(listed, 1);
    const [namedSurname, namedGiven] = parts(named, surname.length);
    return surname.join('') === namedSurname.join('') && sameGivenNames(given, namedGiven);
  },
];

/**
 * The judge that a hearing names, if exactly one fits best. Another judge's figures would be worse than none, so a
 * name that fits several, or only by a surname, gives `search`: the person chooses.
 */
export function matchJudge<Judge extends { name: string }>(
  name: string,
  judges: Judge[],
): Judge | 'search' | undefined {
  const named = readName(name);
  const letters = asListed(named);
  const sharesSurname = (listed: Name) => parts(listed, 1)[0].some((word) => letters.includes(word));
  const candidates = judges
    .map((judge) => ({ judge, listed: readName(judge.name) }))
    .filter(({ listed }) => sharesSurname(listed));

  for (const isLike of LIKENESSES) {
    const [first, second] = candidates.filter(({ listed }) => isLike(named, listed));
    if (first) return second ? 'search' : first.judge;
  }
  const surnames = named.before.filter((word) => word.length > 2);
  return candidates.some(({ listed }) => parts(listed, 1)[0].some((word) => surnames.includes(word)))
    ? 'search'
    : undefined;
}
