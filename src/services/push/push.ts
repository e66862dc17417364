import { defineStore } from 'pinia';
import { ref, watch } from 'vue';
import type { PushListeners, PushPermission } from '@/interfaces/push';
import { reportUnexpected } from '@/services/http/api-failure';
import { callWithAccount } from '@/services/api/client';
import { keepInStepWithServer } from '@/services/api/keep-in-step';
import { useFeatures } from '@/services/api/features';
import { reportFault } from '@/services/platform/faults';
import { t } from '@/services/language/language';
import { useSession } from '@/services/session/session';
import { usePushPlatform } from './push-platform';

export const usePush = defineStore('push', () => {
  const pushPlatform = usePushPlatform();
  const permission = ref<PushPermission>();
  let registered: string | undefined;

  async function checkPermission(): Promise<void> {
    permission.value = await pushPlatform.checkPermission();
  }

  /** The phone shows its question only while the person has not decided. */
  async function askPermission(): Promise<void> {
    permission.value = await pushPlatform.askPermission();
  }

  /** For the moment that a case is added, when the reason for the question is plain. */
  function offer(): void {
    const isOfUse = useFeatures().available.push && useSession().profile?.uscisAlerts;
    if (isOfUse && permission.value === 'prompt') askPermission().catch(reportFault);
  }

  // Also without permission, so that allowing notifications in the phone's settings is all it takes.
  async function registerDevice(newToken?: string): Promise<void> {
    const session = useSession().refreshToken;
    const token = session && (newToken ?? (await pushPlatform.getToken()));
    const pair = [session, token].join();
    if (!token || registered === pair) return;
    await callWithAccount({ method: 'PUT', path: '/device', body: { token } });
    registered = pair;
  }

  /** Makes the token useless even if the server has not heard of the sign-out yet. */
  function forgetToken(): void {
    pushPlatform.deleteToken().catch(reportFault);
  }

  async function start(listeners: Omit<PushListeners, 'onToken'>): Promise<void> {
    await pushPlatform.listen({ ...listeners, onToken: (token) => void registerDevice(token).catch(reportUnexpected) });
    watch(
      () => t('uscis.alerts.channel'),
      (name) => pushPlatform.nameChannel(name).catch(reportFault),
      { immediate: true },
    );
    await keepInStepWithServer(() => Promise.all([checkPermission(), registerDevice()]));
  }

  return { permission, askPermission, offer, forgetToken, start };
});
