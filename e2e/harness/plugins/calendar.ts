import { Permission, type Device, type Options } from '../plugin';

export interface CalendarEvent {
  id: string;
  title: string;
  startDate: number;
  endDate: number;
  isAllDay?: boolean;
  location?: string;
  description?: string;
  url?: string;
  /** Minutes from the start; negative is before it. */
  alerts?: number[];
}

const SCOPES = ['readCalendar', 'writeCalendar'];

export function calendar({ platform }: Device) {
  const isAndroid = platform === 'android';
  const permission = new Permission();
  const events = new Map<string, CalendarEvent>();
  let lastId = 0;

  function requireAccess() {
    if (permission.state === 'granted') return;
    throw new Error(isAndroid ? 'Permission Denial: opening provider CalendarProvider2' : 'Access denied');
  }

  const plugin = {
    name: 'CapacitorCalendar',
    permission,
    /** An Android phone with no account may have none. */
    hasCalendar: true,
    get events() {
      return [...events.values()];
    },
    deleteByHand: (id: string) => void events.delete(id),

    methods: {
      checkPermission: () => ({ result: permission.state }),
      checkAllPermissions: () => ({ result: Object.fromEntries(SCOPES.map((scope) => [scope, permission.state])) }),
      requestFullCalendarAccess: () => ({ result: permission.request() }),
      openCalendar: () => undefined,

      createEvent(event: Options) {
        requireAccess();
        if (!plugin.hasCalendar) throw new Error(isAndroid ? 'No calendars available.' : 'No calendar has been set.');
        lastId += 1;
        const id = isAndroid ? String(lastId) : `EVENT:${lastId}`;
        events.set(id, { ...event, id } as CalendarEvent);
        return { id };
      },

      modifyEvent({ id, ...changes }: Options) {
        requireAccess();
        const event = events.get(id);
        if (event) Object.assign(event, changes);
        // Android updates no row, and reports success.
        else if (!isAndroid) throw new Error('Event not found.');
      },

      deleteEvent({ id }: Options) {
        requireAccess();
        if (!events.delete(id)) throw new Error(isAndroid ? 'Failed to delete.' : 'Event not found.');
      },

      deleteEventsById({ ids }: Options) {
        const deleted = ids.filter((id: string) => permission.state === 'granted' && events.delete(id));
        return { result: { deleted, failed: ids.filter((id: string) => !deleted.includes(id)) } };
      },

      listEventsInRange({ from, to }: Options) {
        requireAccess();
        return { result: plugin.events.filter(({ startDate, endDate }) => endDate >= from && startDate <= to) };
      },
    },
  };
  return plugin;
}
