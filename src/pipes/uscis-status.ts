import type { UscisCase } from '@/interfaces/api/uscis';
import type { Language, Translate } from '@/interfaces/language';
import type { TextPiece } from '@/interfaces/uscis-case';
import { calendarDay, dayIn } from './dates';

/** USCIS's own Spanish where it gave some, and otherwise its English. */
export function uscisWords(english: string, spanish: string | null, language: Language) {
  return language === 'es' && spanish ? { text: spanish, lang: 'es' } : { text: english, lang: 'en' };
}

/** When the status changed. Without a date from USCIS, it says only when we first saw it. */
export function statusDay(
  { statusDate, statusChangedAt }: Pick<UscisCase, 'statusDate' | 'statusChangedAt'>,
  locale: string,
  timeZone: string,
  t: Translate,
): string {
  if (statusDate) return t('uscis.status.dated', { day: calendarDay(statusDate, locale) });
  if (!statusChangedAt) return '';
  return t('uscis.status.seen', { day: calendarDay(dayIn(timeZone, Date.parse(statusChangedAt)), locale) });
}

const BREAK: TextPiece = { text: '\n' };

function piecesOf(node: Node): TextPiece[] {
  if (node instanceof Text) return [{ text: node.data }];
  if (!(node instanceof HTMLElement) || node.matches('script, style')) return [];
  const href = node.matches('a') && node.getAttribute('href');
  if (href && /^https?:\/\//i.test(href)) return [{ text: node.textContent, href }];
  const inside = [...node.childNodes].flatMap(piecesOf);
  return node.matches('br, p, div, li') ? [BREAK, ...inside, BREAK] : inside;
}

/** USCIS's HTML as paragraphs of plain text and web links. The parsed document is inert, and none of it enters the page. */
export function statusParagraphs(html: string): TextPiece[][] {
  const paragraphs: TextPiece[][] = [[]];
  for (const piece of piecesOf(new DOMParser().parseFromString(html, 'text/html').body)) {
    if (piece === BREAK) paragraphs.push([]);
    else paragraphs.at(-1)?.push(piece);
  }
  return paragraphs.filter((pieces) => pieces.some(({ text }) => text.trim()));
}
