import { beforeEach, expect, it } from 'vitest';
import { useFamily } from '@/services/family/family';
import { useErrand } from '@/services/platform/errand';
import { useLifecycle } from '@/services/platform/lifecycle';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { useSqlite } from '@/services/storage/sqlite';
import { useLock } from './lock';
import { usePhoneLock } from './phone-lock';

let phone, pause, resume, answer;

function giveAdapters() {
  useLifecycle().onAway = (...listeners) => ([pause, resume] = listeners);
  Object.assign(usePhoneLock(), { checkOwner: async () => answer, hideInSwitcher: async () => undefined });
}

function away(seconds) {
  pause();
  phone.now += seconds * 1000;
  resume();
  return useLock().isLocked;
}

beforeEach(async () => {
  phone = await phoneWith();
  answer = 'passed';
  giveAdapters();
  await useLock().start();
  await useLock().turn(true);
});

it.each([
  [59, false],
  [60, true],
  [-3600, true],
])('after %i seconds away, locked is %s', (seconds, isLocked) => {
  expect(away(seconds)).toBe(isLocked);
});

it('gives the share sheet and the picker ten minutes, and only that once', async () => {
  useErrand().begin();
  expect([away(599), away(60)]).toEqual([false, true]);
  await useLock().unlock();
  useErrand().begin();
  expect(away(600)).toBe(true);
});

it('is not tripped by its own prompt, however long that takes', async () => {
  away(60);
  pause();
  phone.now += 300_000;
  await useLock().unlock();
  resume();
  expect(useLock().isLocked).toBe(false);
});

it.each([
  ['passed', false],
  ['noScreenLock', false],
  ['cancelled', true],
  ['failed', true],
])('at launch, after a prompt that is %s, locked is %s', async (check, isLocked) => {
  await phone.launch(giveAdapters);
  await useLock().start();
  answer = check;
  await useLock().unlock();
  expect([useLock().isLocked, useLock().isOn]).toEqual([isLocked, true]);
});

it('is turned off only by the owner, and on only where the phone has a lock', async () => {
  const turned = async (on, check) => {
    answer = check;
    await useLock().turn(on);
    return useLock().isOn;
  };
  expect([
    await turned(false, 'cancelled'),
    await turned(false, 'noScreenLock'),
    await turned(true, 'noScreenLock'),
  ]).toEqual([true, false, false]);
});

it('covers the cases of a database that opens late', async () => {
  await phone.launch(() => {
    giveAdapters();
    useSqlite().open = () => Promise.reject(new Error('locked'));
  });
  await expect(useLock().start()).rejects.toThrow();
  useSqlite().open = async () => undefined;
  await useFamily().retry();
  expect(useLock().isLocked).toBe(true);
  await expect.poll(() => useLock().isOn).toBe(true);
});
