/** The federal fiscal year of a day written as the number YYYYMMDD. It begins on October 1. */
export function fiscalYearOf(day: number): number {
  return Math.floor(day / 10_000) + (day % 10_000 >= 1001 ? 1 : 0);
}

export function dayNumber(isoDate: string): number {
  return Number(isoDate.slice(0, 10).replaceAll('-', ''));
}

export function isoDate(day: number): string {
  return String(day).replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');
}

/** The day that a text begins with, as YYYYMMDD, or 0 when it is not a day of the calendar. */
export function readDay(text: string): number {
  const match = /^(\d{4})-(\d\d)-(\d\d)(?!\d)/.exec(text);
  if (!match) return 0;
  const [year, month, day] = [Number(match[1]), Number(match[2]), Number(match[3])];
  const exists = month >= 1 && month <= 12 && day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return exists ? year * 10_000 + month * 100 + day : 0;
}
