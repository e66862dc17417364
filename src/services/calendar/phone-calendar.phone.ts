import { CapacitorCalendar } from '@ebarooni/capacitor-calendar';
import type { PhoneCalendar } from '@/interfaces/calendar';
import { DAY } from '@/pipes/dates';
import { defineAdapter } from '@/services/platform/adapter';

export const usePhoneCalendar = defineAdapter<PhoneCalendar>('phoneCalendar', {
  keepsEvents: true,
  // Replacing an event means reading the calendar, so write-only access is not enough.
  requestAccess: async () => (await CapacitorCalendar.requestFullCalendarAccess()).result === 'granted',
  create: async (entry) => (await CapacitorCalendar.createEvent(entry)).id,
  async eventsAround(day) {
    const start = Date.parse(day);
    return (await CapacitorCalendar.listEventsInRange({ from: start - DAY, to: start + 2 * DAY })).result;
  },
  remove: (id) => CapacitorCalendar.deleteEvent({ id }),
});
