import type { AgendaItem } from '@/interfaces/agenda';

/** Keeps the order. A month is named by its first day. */
export function byMonth(items: AgendaItem[]): { month: string; items: AgendaItem[] }[] {
  const months = new Map<string, AgendaItem[]>();
  for (const item of items) {
    const month = `${item.day.slice(0, 7)}-01`;
    if (!months.get(month)?.push(item)) months.set(month, [item]);
  }
  return [...months].map(([month, ofMonth]) => ({ month, items: ofMonth }));
}
