import { readonly, ref, watch } from 'vue';
import type { PushListeners, PushPermission } from '@/interfaces/push';
import { reportUnexpected } from '@/services/http/api-failure';
import { callWithAccount } from '@/services/api/client';
import { atEachChance } from '@/services/api/each-chance';
import { features } from '@/services/api/features';
import { reportFault } from '@/services/platform/faults';
import { t } from '@/services/language/language';
import { profile, refreshToken } from '@/services/session/session';
import { pushPlatform } from './push-platform';

const permission = ref<PushPermission>();
let registered: string | undefined;

export const pushPermission = readonly(permission);

async function checkPushPermission(): Promise<void> {
  permission.value = await pushPlatform.checkPermission();
}

/** The phone shows its question only while the person has not decided. */
export async function askPushPermission(): Promise<void> {
  permission.value = await pushPlatform.askPermission();
}

/** For the moment that a case is added, when the reason for the question is plain. */
export function offerPush(): void {
  const isOfUse = features.value.push && profile.value?.uscisAlerts;
  if (isOfUse && permission.value === 'prompt') askPushPermission().catch(reportFault);
}

// Also without permission, so that allowing notifications in the phone's settings is all it takes.
async function registerDevice(newToken?: string): Promise<void> {
  const session = refreshToken.value;
  const token = session && (newToken ?? (await pushPlatform.getToken()));
  const pair = [session, token].join();
  if (!token || registered === pair) return;
  await callWithAccount({ method: 'PUT', path: '/device', body: { token } });
  registered = pair;
}

/** Makes the token useless even if the server has not heard of the sign-out yet. */
export function forgetPushToken(): void {
  pushPlatform.deleteToken().catch(reportFault);
}

export async function startPush(listeners: Omit<PushListeners, 'onToken'>): Promise<void> {
  await pushPlatform.listen({ ...listeners, onToken: (token) => void registerDevice(token).catch(reportUnexpected) });
  watch(
    () => t('uscis.alerts.channel'),
    (name) => pushPlatform.nameChannel(name).catch(reportFault),
    { immediate: true },
  );
  await atEachChance(() => Promise.all([checkPushPermission(), registerDevice()]));
}
