import { defineStore } from 'pinia';
import { computed, ref, watch } from 'vue';
import type { Device } from '@/interfaces/api/profile';
import type { PushListeners, PushPermission } from '@/interfaces/push';
import { reportUnexpected } from '@/services/http/api-failure';
import { callWithAccount } from '@/services/api/client';
import { keepInStepWithServer } from '@/services/api/keep-in-step';
import { useFeatures } from '@/services/api/features';
import { reportFault } from '@/services/platform/faults';
import { coalesced } from '@/services/platform/turns';
import { language, t } from '@/services/language/language';
import { useSession } from '@/services/session/session';
import { useDiscreetWording } from '@/services/settings/discreet-wording';
import { usePushPlatform } from './push-platform';

export const usePush = defineStore('push', () => {
  const pushPlatform = usePushPlatform();
  const permission = ref<PushPermission>();
  const session = useSession();
  const discreet = useDiscreetWording();
  const wording = computed(() => ({ language: language.value, discreet: discreet.isOn ?? true }));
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
    const isOfUse = useFeatures().available.push && session.profile?.uscisAlerts;
    if (isOfUse && permission.value === 'prompt') askPermission().catch(reportFault);
  }

  // Also without permission, so that allowing notifications in the phone's settings is all it takes.
  const registerDevice = coalesced(async () => {
    const token = session.refreshToken && (await pushPlatform.getToken());
    if (!token) return;
    const device: Device = { token, ...wording.value };
    const sent = JSON.stringify([session.refreshToken, device]);
    if (registered === sent) return;
    await callWithAccount({ method: 'PUT', path: '/device', body: device });
    registered = sent;
  });

  /** Makes the token useless even if the server has not heard of the sign-out yet, and gets no other in its place. */
  function forgetToken(): Promise<void> {
    return pushPlatform
      .stopTokens()
      .catch(reportFault)
      .then(() => pushPlatform.deleteToken())
      .catch(reportFault);
  }

  async function start(listeners: Omit<PushListeners, 'onToken'>): Promise<void> {
    const register = () => void registerDevice().catch(reportUnexpected);
    await discreet.load();
    await pushPlatform.listen({ ...listeners, onToken: register });
    watch(
      () => t(wording.value.discreet ? 'uscis.alerts.discreetChannel' : 'uscis.alerts.channel'),
      (name) => pushPlatform.nameChannel(name).catch(reportFault),
      { immediate: true },
    );
    watch(wording, register);
    await keepInStepWithServer(() => Promise.all([checkPermission(), registerDevice()]));
    // The app may have been closed in the middle of signing out.
    if (session.state === 'signedOut') await pushPlatform.stopTokens().catch(reportFault);
  }

  return { permission, askPermission, offer, forgetToken, start };
});
