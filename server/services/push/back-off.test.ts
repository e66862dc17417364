import { expect, it } from 'vitest';
import { backOffSeconds, createPushPause } from './back-off';

const FRESH = { attempts: 1, waitSeconds: 0 };

it('waits at least ten seconds, and twice as long each time', () => {
  const waits = [1, 2, 3].map((attempts) => backOffSeconds(1, attempts));
  expect(waits.map((wait, at) => wait >= 10 * 2 ** at && wait <= 12.5 * 2 ** at)).toEqual([true, true, true]);
});

it('holds every push for as long as FCM asks', () => {
  const pause = createPushPause(60);
  pause.noteFailure({ attempts: 5, waitSeconds: 7200 }, 0);
  expect([pause.isOn(7_199_000), pause.isOn(7_200_000)]).toEqual([true, false]);
});

it('pauses after three failures in a row, and for longer when the next try fails too', () => {
  const pause = createPushPause(60);
  for (let count = 0; count < 2; count++) pause.noteFailure(FRESH, 0);
  expect(pause.isOn(1)).toBe(false);
  pause.noteFailure(FRESH, 0);
  expect([pause.isOn(59_000), pause.isOn(76_000)]).toEqual([true, false]);
  pause.noteFailure(FRESH, 100_000);
  expect(pause.isOn(219_000)).toBe(true);
});

it('does not pause for phones that have failed before', () => {
  const pause = createPushPause(60);
  for (let count = 0; count < 10; count++) pause.noteFailure({ attempts: 2, waitSeconds: 0 }, 0);
  expect(pause.isOn(1)).toBe(false);
});
