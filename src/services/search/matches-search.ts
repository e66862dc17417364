import { foldText } from '@/interfaces/typed-text';

/** Whether every word of the query is somewhere in the folded text, in any order. */
export function matchesSearch(foldedText: string, query: string): boolean {
  return foldText(query)
    .split(/[^\p{L}\p{N}]+/u)
    .every((word) => foldedText.includes(word));
}
