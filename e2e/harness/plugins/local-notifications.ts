import { DateTime } from 'luxon';
import { NativeError, Permission, type Device, type Options } from '../plugin';

export interface Reminder extends Options {
  id: number;
  title: string;
  body: string;
  /** When the phone will show it next. */
  firesAt: Date;
}

const IOS_PENDING_LIMIT = 64;
const DAY = 86_400_000;
const INTERVALS: Record<string, number> = { hour: DAY / 24, day: DAY, week: 7 * DAY, 'two-weeks': 14 * DAY };

const refusal = (number: string, message: string) => new NativeError(message, `OS-PLUG-LNOT-${number}`);

/** The next time after `now` that matches `on`, whose weekdays start with Sunday as 1. */
function nextMatch({ weekday, hour, minute }: Options, now: number, zone: string) {
  let time = DateTime.fromMillis(now, { zone }).set({ hour, minute, second: 0, millisecond: 0 });
  while (time.toMillis() <= now || (weekday && (time.weekday % 7) + 1 !== weekday)) time = time.plus({ days: 1 });
  return time.toMillis();
}

export function localNotifications(device: Device) {
  const isAndroid = device.platform === 'android';
  const permission = new Permission();
  const scheduled = new Map<number, { request: Options; due: number; interval?: number }>();
  const delivered = new Map<number, Reminder>();
  const channels = new Map<string, Options>();

  function add(request: Options) {
    const { at, on, every, count = 1, repeats } = request.schedule ?? {};
    const now = device.now();
    // Android takes down a shown notification whose id is scheduled again.
    if (isAndroid) delivered.delete(request.id);
    if (at) scheduled.set(request.id, { request, due: Date.parse(at), interval: repeats && Date.parse(at) - now });
    else if (on) scheduled.set(request.id, { request, due: nextMatch(on, now, device.zone) });
    else {
      const interval = every && INTERVALS[every]! * count;
      scheduled.set(request.id, { request, due: now + (interval ?? 0), interval });
    }
  }

  /** Shows what has fallen due, which a time in the past does at once, and gives the rest, soonest first. */
  function catchUp() {
    const now = device.now();
    for (const [id, entry] of scheduled) {
      if (entry.due > now) continue;
      const { request, due, interval = 0 } = entry;
      if (permission.state === 'granted') delivered.set(id, { ...request, firesAt: new Date(due) } as Reminder);
      if (request.schedule?.on) entry.due = nextMatch(request.schedule.on, now, device.zone);
      else if (interval > 0) entry.due += (Math.floor((now - due) / interval) + 1) * interval;
      else scheduled.delete(id);
    }
    return [...scheduled.values()]
      .sort((one, other) => one.due - other.due)
      .map(({ request, due }) => ({ ...request, firesAt: new Date(due) }) as Reminder);
  }

  const asRequest = ({ firesAt, ...request }: Reminder) => request;
  const exactAlarmSetting = () => ({ exact_alarm: plugin.exactAlarms });

  function openExactAlarmSettings() {
    plugin.exactAlarmSettingsOpened += 1;
    plugin.exactAlarms = plugin.exactAlarmsAnswer ?? plugin.exactAlarms;
    return exactAlarmSetting();
  }

  const androidOnly = {
    checkExactNotificationSetting: exactAlarmSetting,
    changeExactNotificationSetting: openExactAlarmSettings,
    createChannel: (channel: Options) => void channels.set(channel.id, channel),
    listChannels: () => ({ channels: [...channels.values()] }),
  };

  const plugin = {
    name: 'LocalNotifications',
    permission,
    channels,
    exactAlarms: 'granted' as 'granted' | 'denied',
    /** What the person chooses on Android's "Alarms & reminders" page; by default they change nothing. */
    exactAlarmsAnswer: undefined as 'granted' | 'denied' | undefined,
    exactAlarmSettingsOpened: 0,
    get pending() {
      return catchUp();
    },
    get delivered() {
      catchUp();
      return [...delivered.values()];
    },

    /** While the app is closed, the tap waits for the next launch. */
    async tap(reminder: Reminder) {
      delivered.delete(reminder.id);
      const action = { actionId: 'tap', notification: asRequest(reminder) };
      await device.bridge.emit(plugin.name, 'localNotificationActionPerformed', action, { retain: true });
    },

    methods: {
      checkPermissions: () => ({ display: permission.state }),
      requestPermissions: () => ({ display: permission.request() }),
      areEnabled: () => ({ value: permission.state === 'granted' }),
      getDeliveredNotifications: () => ({ notifications: plugin.delivered.map(asRequest) }),
      removeAllDeliveredNotifications: () => delivered.clear(),
      removeDeliveredNotifications({ notifications }: Options) {
        for (const { id } of notifications) delivered.delete(id);
      },

      /** Android also lists those that it is still showing. */
      getPending() {
        const shown = isAndroid ? plugin.delivered.filter(({ id }) => !scheduled.has(id)) : [];
        return { notifications: [...catchUp(), ...shown].map(asRequest) };
      },

      schedule({ notifications }: { notifications?: Options[] }) {
        if (permission.request() !== 'granted') throw refusal('0005', 'Notifications are not enabled on this device.');
        if (!notifications) throw refusal('0001', 'Must provide a notifications array as the notifications option.');
        if (notifications.some(({ id }) => id !== (id | 0))) {
          throw refusal('0009', 'The identifier must be a 32-bit integer.');
        }
        const wantsExact = notifications.some(({ isExactNotification }) => isExactNotification !== false);
        if (isAndroid && wantsExact && plugin.exactAlarms === 'denied') openExactAlarmSettings();
        catchUp();
        notifications.forEach(add);
        // iOS keeps the soonest, and does not say that it dropped the rest.
        if (!isAndroid) for (const { id } of catchUp().slice(IOS_PENDING_LIMIT)) scheduled.delete(id);
        return { notifications: notifications.map(({ id }) => ({ id })) };
      },

      cancel({ notifications }: Options) {
        if (!notifications?.length) {
          throw refusal('0001', 'Must provide a notifications array as the notifications option.');
        }
        catchUp();
        for (const { id } of notifications) scheduled.delete(id);
      },

      ...(isAndroid && androidOnly),
    },
  };
  return plugin;
}
