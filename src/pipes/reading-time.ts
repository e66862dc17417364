import type { Translate } from '@/interfaces/language';

/** Slower than the usual 200 or more, since many readers here read little. */
const WORDS_PER_MINUTE = 150;

export function readingTime(markdown: string, t: Translate): string {
  const words = markdown.split(/\s+/).filter((word) => /\p{L}/u.test(word)).length;
  return t('learn.readingTime', { count: Math.max(1, Math.round(words / WORDS_PER_MINUTE)) });
}
