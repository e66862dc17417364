import { Capacitor } from '@capacitor/core';
import { defineStore } from 'pinia';
import { computed, shallowRef, watch } from 'vue';
import { profileSchema } from '@/interfaces/api/profile';
import type { Offer, Period, PurchaseOutcome, Subscription } from '@/interfaces/subscription';
import { callWithAccount } from '@/services/api/client';
import { usePlus } from '@/services/plan/plus';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { useLifecycle } from '@/services/platform/lifecycle';
import { useNetwork } from '@/services/platform/network';
import { oneAtATime } from '@/services/platform/turns';
import { useSession } from '@/services/session/session';
import { failureOf, useAppStore } from './app-store';

const THIS_PHONES_STORE =
  Capacitor.getPlatform() === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const useSubscription = defineStore('subscription', () => {
  const appStore = useAppStore();
  const network = useNetwork();
  const plus = usePlus();
  const session = useSession();
  const inTurn = oneAtATime();

  /** The store's last word since the app opened. Whether Plus is active is for `usePlus` to say. */
  const latest = shallowRef<Subscription | null>(null);
  /** RevenueCat knows which store sold it, and that may not be this phone's. */
  const manageUrl = computed(() => latest.value?.manageUrl ?? THIS_PHONES_STORE);

  const enter = () => appStore.enter(session.userId, refresh);

  /** With no subscription there is no date to go by, so a Plus that was running ends now. */
  async function keep(answer: Subscription | null): Promise<void> {
    latest.value = answer;
    const until = answer?.endsAt ?? (plus.isActive ? new Date(useClock().tick()).toISOString() : plus.until);
    if (until !== plus.until) await plus.keepUntil(until).catch(reportFault);
  }

  /** The server believes only RevenueCat, so all that the phone can do is ask it to look again. */
  async function promptServer(): Promise<void> {
    if (!session.profile || session.profile.isPlus === plus.isActive) return;
    // A failure loses nothing: the webhook follows, and the server looks again before it refuses a case.
    await callWithAccount({ method: 'POST', path: '/subscription/refresh', reply: profileSchema }).then(
      session.keepProfile,
      () => undefined,
    );
  }

  /** When the store cannot be reached, the kept end date holds. Someone who never signed in is not asked after. */
  async function refresh(): Promise<void> {
    const wasAnswered = await inTurn(async () => {
      // A lost session may be a deleted account, and asking would make its customer again. Only a renewal is worth that.
      const mayHaveRenewed = session.state === 'lost' && plus.until !== null;
      if (!session.userId && !mayHaveRenewed && !plus.isActive) return false;
      await enter();
      await keep(await appStore.fetchSubscription());
      return true;
    }).catch(() => false);
    if (wasAnswered) await promptServer();
  }

  async function loadOffers(): Promise<Offer[] | 'offline' | 'unavailable'> {
    try {
      await inTurn(enter);
      const offers = await appStore.fetchOffers();
      return offers.length > 0 ? offers : 'unavailable';
    } catch (error) {
      return !network.isOnline || failureOf(error) === 'offline' ? 'offline' : 'unavailable';
    }
  }

  async function transact(act: () => Promise<Subscription | null>, withoutPlus: PurchaseOutcome) {
    if (!network.isOnline) return 'offline';
    try {
      await inTurn(async () => {
        await enter();
        await keep(await act());
      });
    } catch (error) {
      return failureOf(error);
    }
    await promptServer();
    return plus.isActive ? 'active' : withoutPlus;
  }

  const buy = (period: Period): Promise<PurchaseOutcome> => transact(() => appStore.purchase(period), 'unconfirmed');

  const restore = (): Promise<PurchaseOutcome> => transact(appStore.restore, 'nothingToRestore');

  /** Plus leaves the phone with its account when the person signs out or deletes it, but not when a session is lost. */
  async function leave(): Promise<void> {
    await keep(null);
    // Not awaited, since the store may be slow. It also undoes an answer that was on its way.
    void inTurn(async () => {
      await keep(null);
      await appStore.leave();
    }).catch(() => undefined);
  }

  async function start(): Promise<void> {
    await session.load();
    useLifecycle().onResume(refresh);
    watch([() => session.userId, () => network.isOnline], ([id, online]) => id !== null && online && refresh());
    // The store has usually renewed by the time that the kept date passes.
    watch(
      () => plus.isActive,
      (isActive) => !isActive && refresh(),
    );
    await refresh();
  }

  return { latest, manageUrl, refresh, loadOffers, buy, restore, leave, start };
});
