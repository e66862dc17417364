import { randomUUID } from 'node:crypto';
import { NativeError, unavailable, type Device, type Options, type Permission } from '../plugin';

export interface Push {
  token: string;
  notification: { title: string; body: string };
  data: Record<string, string>;
  android: { notification: { channel_id: string } };
}

/** A phone has one permission for notifications, so this shares the one of the local reminders. */
export function firebaseMessaging(device: Device, permission: Permission) {
  const { bridge, platform, servers } = device;
  const channels = new Map<string, Options>();
  const newToken = () => `token:${randomUUID()}`;
  const emit = (event: string, data: unknown) => bridge.emit(plugin.name, event, data, { retain: true });

  function createChannel(channel: Options) {
    if (platform === 'ios') throw new NativeError('Not implemented on iOS.', 'UNIMPLEMENTED');
    if (device.androidVersion < 8) throw unavailable();
    channels.set(channel.id, channel);
  }

  const plugin = {
    name: 'FirebaseMessaging',
    permission,
    channels,
    /** Unset it for a phone whose token is late. */
    token: newToken() as string | undefined,

    /** `getToken` turns it on for good. Firebase then replaces a deleted token by itself. */
    isAutoInitOn: false,
    isTokenDeleted: false,

    /** What FCM has accepted for this phone's token, oldest first. */
    async sent(token = plugin.token): Promise<Push[]> {
      const all = (await (await fetch(`${servers.standInsUrl}/control/pushes`)).json()) as Push[];
      return all.filter((push) => push.token === token);
    },

    async issueToken() {
      plugin.token = newToken();
      await emit('tokenReceived', { token: plugin.token });
    },

    /** Only an app that is in front hears of a push. Otherwise the system shows it. */
    deliverToOpenApp: ({ notification, data }: Push) =>
      emit('notificationReceived', { notification: { id: randomUUID(), ...notification, data } }),

    /** While the app is closed, the tap waits for the next launch. Android leaves out the words, and adds keys. */
    tap({ notification, data }: Push) {
      const android = { data: { ...data, from: '000000000000', collapse_key: 'org.example.casetracker' } };
      const tapped = platform === 'android' ? android : { ...notification, data: { ...data, aps: {} } };
      return emit('notificationActionPerformed', { actionId: 'tap', notification: { id: randomUUID(), ...tapped } });
    },

    methods: {
      checkPermissions: () => ({ receive: permission.state }),
      requestPermissions: () => ({ receive: permission.request() }),
      getToken() {
        plugin.isAutoInitOn = true;
        if (plugin.isTokenDeleted) Object.assign(plugin, { token: newToken(), isTokenDeleted: false });
        if (!plugin.token) throw new NativeError('No APNS token specified before fetching FCM Token');
        return { token: plugin.token };
      },
      async deleteToken() {
        if (plugin.isAutoInitOn) await plugin.issueToken();
        else Object.assign(plugin, { token: undefined, isTokenDeleted: true });
      },
      createChannel,
    },
  };
  return plugin;
}

/** The app's own plugin. */
export const pushTokens = (messaging: ReturnType<typeof firebaseMessaging>) => ({
  name: 'PushTokens',
  methods: { stop: () => void (messaging.isAutoInitOn = false) },
});
