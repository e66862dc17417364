import { defineStore } from 'pinia';
import { boolean } from 'valibot';
import { ref, watch } from 'vue';
import type { OwnerCheck } from '@/interfaces/lock';
import { MINUTE } from '@/pipes/dates';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import { useSystemTime } from '@/services/platform/clock';
import { useErrand } from '@/services/platform/errand';
import { reportFault } from '@/services/platform/faults';
import { useLifecycle } from '@/services/platform/lifecycle';
import { defineValue, useRecords } from '@/services/storage/records';

const MOST_AWAY = MINUTE;
/** Long enough to send a file or find one. A phone that was left on that screen still locks. */
const MOST_AWAY_ON_ERRAND = 10 * MINUTE;

// In the database, so that whatever keeps this from being read also keeps the cases from being shown.
const stored = defineValue({ name: 'lock', schema: boolean() });
const phoneLock = async () => (await import('./phone-lock')).usePhoneLock();

export const useLock = defineStore('lock', () => {
  const time = useSystemTime();
  const isOn = ref(false);
  const isLocked = ref(false);
  /** How the last prompt ended. It is cleared when the next one begins. */
  const lastCheck = ref<OwnerCheck>();
  let isKnown = false;
  let away: { since: number; allowed: number } | undefined;

  async function load(): Promise<void> {
    isOn.value = isLocked.value = (await stored.read()) ?? false;
    isKnown = true;
  }

  async function checkOwner(): Promise<OwnerCheck> {
    lastCheck.value = undefined;
    const check = await (await phoneLock()).checkOwner(t('lock.reason'));
    // On Android the prompt is itself time away, and its answer comes before the app is told that it is back.
    if (check === 'passed') away = undefined;
    return (lastCheck.value = check);
  }

  /** A phone with no lock of its own has nothing to ask for, and the app's must never cost a hearing. */
  async function unlock(): Promise<void> {
    const check = await checkOwner();
    if (check === 'passed' || check === 'noScreenLock') isLocked.value = false;
  }

  /** The prompt comes first: to show that it works, and so that a borrower cannot turn the lock off. */
  async function turn(on: boolean): Promise<OwnerCheck> {
    const check = await checkOwner();
    if (check !== 'passed' && (on || check !== 'noScreenLock')) return check;
    await stored.write(on);
    isOn.value = on;
    return 'passed';
  }

  function leave(): void {
    away ??= { since: time.now(), allowed: useErrand().hasJustBegun() ? MOST_AWAY_ON_ERRAND : MOST_AWAY };
  }

  function comeBack(): void {
    // A clock that was set back is time away too.
    if (isOn.value && away && Math.abs(time.now() - away.since) >= away.allowed) isLocked.value = true;
    away = undefined;
  }

  function start(): Promise<void> {
    useLifecycle().onAway(leave, comeBack);
    watch(isOn, async (on) => (await phoneLock()).hideInSwitcher(on).catch(reportFault));
    watch(
      () => useRecords().filesLeft,
      () => (isOn.value = isLocked.value = false),
    );
    // A database that opens late keeps its cases covered until it has said whether there is a lock.
    watch(
      () => useFamily().isOpen,
      async () => {
        if (isKnown) return;
        isLocked.value = true;
        await load().catch(() => (isLocked.value = false));
      },
      { flush: 'sync' },
    );
    return load();
  }

  return { isOn, isLocked, lastCheck, start, unlock, turn };
});
