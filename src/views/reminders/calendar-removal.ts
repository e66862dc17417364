import type { SavedCalendarEvent } from '@/interfaces/calendar';
import { useCalendar } from '@/services/calendar/calendar';
import { t } from '@/services/language/language';
import { ask } from '@/services/screen/questions';

/** For events whose case or date is gone, or is now someone else's. */
export async function offerToRemoveCalendarEvents(events: SavedCalendarEvent[]): Promise<void> {
  const calendar = useCalendar();
  const coming = await calendar.handOver(events);
  if (coming.length === 0) return;
  const title = t('reminders.calendar.removeTitle');
  if (calendar.keepsEvents) {
    const answer = await ask({
      title,
      lines: [t('reminders.calendar.removeText')],
      choices: [{ value: 'remove', label: t('reminders.calendar.remove'), kind: 'danger' }],
      dismissLabel: t('reminders.calendar.leave'),
    });
    if (!answer || (await calendar.remove(coming)).kind === 'removed') return;
  }
  await ask({ title, lines: [t('reminders.calendar.removeByHand')], choices: [] });
}
