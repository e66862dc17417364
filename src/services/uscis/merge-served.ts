import type { KeptUscisCase, ServedCase } from '@/interfaces/uscis-case';

type ServedItem = ServedCase | { id: string } | null;

export const isReadable = (item: ServedItem): item is ServedCase => item !== null && 'receiptNumber' in item;

/** The list has no timelines. The saved one stays, under the new status, until the server gives a newer one. */
function withSavedTimeline(fresh: ServedCase, saved?: KeptUscisCase): KeptUscisCase {
  if (!saved?.timeline || saved.receiptNumber !== fresh.receiptNumber) return fresh;
  const { timeline, isTimelineOld } = saved;
  const { statusTitle: text, statusTitleEs: textEs, statusChangedAt } = fresh;
  if (!text || !statusChangedAt || statusChangedAt === saved.statusChangedAt)
    return { ...fresh, timeline, isTimelineOld };
  const date = fresh.statusDate ?? statusChangedAt.slice(0, 10);
  return { ...fresh, timeline: [{ date, text, textEs, eventId: null }, ...timeline], isTimelineOld: true };
}

/** The cases to keep after the server's list. One that this app cannot read stays as it was last saved. */
export function mergeServed(saved: KeptUscisCase[], items: ServedItem[]): KeptUscisCase[] {
  const savedById = new Map(saved.map((one) => [one.id, one]));
  return items.flatMap((item) => {
    const old = item ? savedById.get(item.id) : undefined;
    return isReadable(item) ? withSavedTimeline(item, old) : (old ?? []);
  });
}
