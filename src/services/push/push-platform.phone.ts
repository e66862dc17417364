import { FirebaseMessaging, Importance, type PermissionStatus } from '@capacitor-firebase/messaging';
import { Capacitor, ExceptionCode, registerPlugin, type CapacitorException } from '@capacitor/core';
import { PUSH_CHANNEL } from '@/interfaces/api/profile';
import type { PushPermission, PushPlatform } from '@/interfaces/push';
import { defineAdapter } from '@/services/platform/adapter';

/** The app's own plugin. */
const PushTokens = registerPlugin<{ stop(): Promise<void> }>('PushTokens');

const permissionOf = ({ receive }: PermissionStatus): PushPermission =>
  receive === 'prompt-with-rationale' ? 'prompt' : receive;

export const usePushPlatform = defineAdapter<PushPlatform>('pushPlatform', {
  // The plugin holds each event until it has a listener, so the tap that started the app arrives too.
  async listen({ onToken, onMessage, onTap }) {
    await Promise.all([
      FirebaseMessaging.addListener('notificationActionPerformed', ({ actionId, notification }) => {
        if (actionId === 'tap') onTap(notification.data);
      }),
      FirebaseMessaging.addListener('notificationReceived', ({ notification }) => onMessage(notification.data)),
      FirebaseMessaging.addListener('tokenReceived', ({ token }) => onToken(token)),
    ]);
  },
  async nameChannel(name) {
    if (Capacitor.getPlatform() !== 'android') return;
    await FirebaseMessaging.createChannel({ id: PUSH_CHANNEL, name, importance: Importance.High }).catch(
      (error: unknown) => {
        // Android 7 has no channels.
        if ((error as CapacitorException).code !== ExceptionCode.Unavailable) throw error;
      },
    );
  },
  checkPermission: async () => permissionOf(await FirebaseMessaging.checkPermissions()),
  askPermission: async () => permissionOf(await FirebaseMessaging.requestPermissions()),
  // This fails on iOS until Apple's own token has come, and on an Android phone without Google's services.
  getToken: () =>
    FirebaseMessaging.getToken().then(
      ({ token }) => token,
      () => null,
    ),
  stopTokens: () => PushTokens.stop(),
  deleteToken: () => FirebaseMessaging.deleteToken(),
});
