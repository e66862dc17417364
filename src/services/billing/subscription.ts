import { shallowReadonly, shallowRef, watch } from 'vue';
import { profileSchema } from '@/interfaces/api/profile';
import type { Offer, Period, PurchaseOutcome, Subscription } from '@/interfaces/subscription';
import { callWithAccount } from '@/services/api/client';
import { readClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { onResume } from '@/services/platform/lifecycle';
import { isOnline } from '@/services/platform/network';
import { oneAtATime } from '@/services/platform/one-at-a-time';
import { keepProfile, loadSession, profile, sessionState, userId } from '@/services/session/session';
import { hasPlus, keepPlusUntil, plusUntil } from './plus';
import * as store from './store';

const latest = shallowRef<Subscription | null>(null);
const inTurn = oneAtATime();

/** The store's last word since the app opened. Whether Plus is active is `hasPlus`. */
export const subscription = shallowReadonly(latest);

const enter = () => store.enterStore(userId.value, refreshSubscription);

/** With no subscription there is no date to go by, so a Plus that was running ends now. */
async function keep(answer: Subscription | null): Promise<void> {
  latest.value = answer;
  const until = answer?.endsAt ?? (hasPlus.value ? new Date(readClock()).toISOString() : plusUntil.value);
  if (until !== plusUntil.value) await keepPlusUntil(until).catch(reportFault);
}

/** The server believes only RevenueCat, so all that the phone can do is ask it to look again. */
async function promptServer(): Promise<void> {
  if (!profile.value || profile.value.isPlus === hasPlus.value) return;
  // A failure loses nothing: the webhook follows, and the server looks again before it refuses a case.
  await callWithAccount({ method: 'POST', path: '/subscription/refresh', reply: profileSchema }).then(
    keepProfile,
    () => undefined,
  );
}

/** When the store cannot be reached, the kept end date holds. Someone who never signed in is not asked after. */
export async function refreshSubscription(): Promise<void> {
  const wasAnswered = await inTurn(async () => {
    // A lost session may be a deleted account, and asking would make its customer again. Only a renewal is worth that.
    const mayHaveRenewed = sessionState.value === 'lost' && plusUntil.value !== null;
    if (!userId.value && !mayHaveRenewed && !hasPlus.value) return false;
    await enter();
    await keep(await store.fetchSubscription());
    return true;
  }).catch(() => false);
  if (wasAnswered) await promptServer();
}

export async function loadOffers(): Promise<Offer[] | 'offline' | 'unavailable'> {
  try {
    await inTurn(enter);
    const offers = await store.fetchOffers();
    return offers.length > 0 ? offers : 'unavailable';
  } catch (error) {
    return !isOnline.value || store.failureOf(error) === 'offline' ? 'offline' : 'unavailable';
  }
}

async function transact(act: () => Promise<Subscription | null>, withoutPlus: PurchaseOutcome) {
  if (!isOnline.value) return 'offline';
  try {
    await inTurn(async () => {
      await enter();
      await keep(await act());
    });
  } catch (error) {
    return store.failureOf(error);
  }
  await promptServer();
  return hasPlus.value ? 'active' : withoutPlus;
}

export const buy = (period: Period): Promise<PurchaseOutcome> => transact(() => store.purchase(period), 'unconfirmed');

export const restorePurchase = (): Promise<PurchaseOutcome> => transact(store.restore, 'nothingToRestore');

/** Plus leaves the phone with its account when the person signs out or deletes it, but not when a session is lost. */
export async function leaveBilling(): Promise<void> {
  await keep(null);
  // Not awaited, since the store may be slow. It also undoes an answer that was on its way.
  void inTurn(async () => {
    await keep(null);
    await store.leaveStore();
  }).catch(() => undefined);
}

export async function followSubscription(): Promise<void> {
  await loadSession();
  onResume(() => refreshSubscription());
  watch([userId, isOnline], ([id, online]) => id !== null && online && refreshSubscription());
  // The store has usually renewed by the time that the kept date passes.
  watch(hasPlus, (isActive) => !isActive && refreshSubscription());
  await refreshSubscription();
}
