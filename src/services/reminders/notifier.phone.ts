import { Capacitor } from '@capacitor/core';
import { LocalNotifications } from '@capacitor/local-notifications';
import type { Notifier, PhoneNotification } from '@/interfaces/reminder';
import type { NotificationTarget } from '@/interfaces/routes';
import { defineAdapter } from '@/services/platform/adapter';

const CHANNEL = 'hearings';
const HIGH_IMPORTANCE = 4;
const PRIVATE_ON_LOCK_SCREEN = 0;
const isAndroid = Capacitor.getPlatform() === 'android';

const mayBeExact = async () =>
  !isAndroid || (await LocalNotifications.checkExactNotificationSetting()).exact_alarm === 'granted';

/** People can silence one channel on Android and leave the app's permission on. */
async function isChannelOff(): Promise<boolean> {
  if (!isAndroid) return false;
  const { channels } = await LocalNotifications.listChannels();
  return channels.some(({ id, importance }) => id === CHANNEL && (importance as number) === 0);
}

// The plugin's weeks begin on Sunday.
const timing = (when: PhoneNotification['when']) =>
  typeof when === 'number'
    ? { at: new Date(when) }
    : { on: { weekday: (when.weekday % 7) + 1, hour: when.hour, minute: 0 } };

export const useNotifier = defineAdapter<Notifier>('notifier', {
  async health() {
    const { display } = await LocalNotifications.checkPermissions();
    if (display === 'denied') return 'denied';
    if (display !== 'granted') return 'notAsked';
    if (await isChannelOff()) return 'denied';
    return (await mayBeExact()) ? 'ready' : 'inexact';
  },

  async askForWhatIsMissing(health) {
    if (health === 'inexact') await LocalNotifications.changeExactNotificationSetting();
    else await LocalNotifications.requestPermissions();
  },

  async schedule(notifications, channelName) {
    if (isAndroid) {
      await LocalNotifications.createChannel({
        id: CHANNEL,
        name: channelName,
        importance: HIGH_IMPORTANCE,
        visibility: PRIVATE_ON_LOCK_SCREEN,
        vibration: true,
      });
    }
    // Asking for an exact alarm that is not allowed would open Android's settings, on every call.
    const isExactNotification = await mayBeExact();
    await LocalNotifications.schedule({
      notifications: notifications.map(({ id, title, body, when, target }) => ({
        id,
        title,
        body,
        largeBody: body,
        extra: target,
        channelId: CHANNEL,
        // iOS is silent when no sound is named, and plays its default for a name that it does not have.
        sound: isAndroid ? undefined : 'default',
        isExactNotification,
        schedule: { ...timing(when), allowWhileIdle: true },
      })),
    });
  },

  async pending() {
    const { notifications } = await LocalNotifications.getPending();
    return notifications.map(({ id, body, extra }) => ({ id, body, target: extra as NotificationTarget | undefined }));
  },

  async cancel(ids) {
    if (ids.length > 0) await LocalNotifications.cancel({ notifications: ids.map((id) => ({ id })) });
  },

  onTap(listener) {
    void LocalNotifications.addListener('localNotificationActionPerformed', ({ actionId, notification }) => {
      if (actionId === 'tap')
        listener({ type: 'court', caseId: (notification.extra as NotificationTarget | undefined)?.caseId });
    });
  },
});
