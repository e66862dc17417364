import { SHELVES } from '../../interfaces/article';

/*
 * How a phone learns what changed without listing what it holds. Each save gives an article a new random revision
 * number, which also puts it on one of a few shelves. The phone sends each shelf's sum, and the server lists only
 * the shelves whose sum differs. Neither side keeps a history, so scheduled publishing, deletions, an interrupted
 * download and a server restored from backup all need nothing more.
 */

/** Eleven digits: never mistaken for an A-Number, and sums stay exact far past any real library. */
export const REVISION_RANGE = { min: 10_000_000_000, max: 99_999_999_999 };

export const shelfOf = (revision: number) => revision % SHELVES;

export function shelfSums(revisions: number[]): number[] {
  const sums = new Array<number>(SHELVES).fill(0);
  for (const revision of revisions) sums[shelfOf(revision)] = (sums[shelfOf(revision)] ?? 0) + revision;
  return sums;
}

export interface ArticleChanges {
  /** The shelves on which the phone differs. */
  shelves: number[];
  /** Everything that belongs on those shelves, in the order in which to download it. */
  revisions: number[];
}

/** The server's half. */
export function changesFor(phoneSums: number[], published: number[]): ArticleChanges {
  const shelves = shelfSums(published).flatMap((sum, shelf) => (sum === phoneSums[shelf] ? [] : [shelf]));
  return { shelves, revisions: published.filter((revision) => shelves.includes(shelfOf(revision))) };
}

/** The phone's half. */
export function planUpdate(held: number[], { shelves, revisions }: ArticleChanges) {
  const [has, wanted] = [new Set(held), new Set(revisions)];
  return {
    download: revisions.filter((revision) => !has.has(revision)),
    remove: held.filter((revision) => shelves.includes(shelfOf(revision)) && !wanted.has(revision)),
  };
}
