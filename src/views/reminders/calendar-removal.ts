import type { SavedCalendarEvent } from '@/interfaces/calendar';
import { calendarDay } from '@/pipes/dates';
import { useCalendar } from '@/services/calendar/calendar';
import { locale, t } from '@/services/language/language';
import { ask } from '@/services/screen/questions';

const MOST_NAMED = 3;

/** For events whose case or date is gone, or is now someone else's. */
export async function offerToRemoveCalendarEvents(events: SavedCalendarEvent[]): Promise<void> {
  const calendar = useCalendar();
  const coming = await calendar.handOver(events);
  if (coming.length === 0) return;
  const title = t('reminders.calendar.removeTitle');
  // Other dates of the same person may have been kept a moment ago.
  const named = coming.slice(0, MOST_NAMED).map((event) => `${event.title}, ${calendarDay(event.day, locale.value)}`);
  if (coming.length > MOST_NAMED) named.push(t('court.family.more', { count: coming.length - MOST_NAMED }));
  if (calendar.keepsEvents) {
    const answer = await ask({
      title,
      lines: [...named, t('reminders.calendar.removeText')],
      choices: [{ value: 'remove', label: t('reminders.calendar.remove'), kind: 'danger' }],
      dismissLabel: t('reminders.calendar.leave'),
    });
    if (!answer || (await calendar.remove(coming)).kind === 'removed') return;
  }
  await ask({ title, lines: [...named, t('reminders.calendar.removeByHand')], choices: [] });
}
