import fc from 'fast-check';
import { expect, it } from 'vitest';
import { COMING_UP_ROWS } from '@/interfaces/agenda';
import { COURT_ZONES } from '@/interfaces/hearing';
import { OWN_DATE_KINDS } from '@/interfaces/own-date';
import { HOUR } from '@/pipes/dates';
import { useAgenda } from '@/services/agenda/agenda';
import { useOverview } from '@/services/agenda/overview';
import { hasSeveralDates } from '@/services/agenda/several-dates';
import { aCase, aHearing, dayFromNow, NOW } from '@/services/court-cases/testing/cases';
import { useFamily } from '@/services/family/family';
import { aDate } from '@/services/own-dates/testing/dates';
import { useSqlite } from '@/services/storage/sqlite';
import { loadTheRest } from './first-screen';
import { phoneWith } from './testing/test-phone';

const DONE = '2031-03-01T15:00:00.000Z';
const cases = [aCase({ hearings: [aHearing({ day: dayFromNow(5) })] })];
const dates = [
  aDate({ id: 'done', day: dayFromNow(-9), doneAt: DONE }),
  ...[40, -3, 10, 20, 30, 30].map((days, index) => aDate({ id: `${index}`, day: dayFromNow(days) })),
];
const ids = (items) => items.map(({ id }) => id);

async function atFirstScreen() {
  const phone = await phoneWith({ cases, dates });
  await phone.launchToFirstScreen();
  return phone;
}

it('reads the cases and the nearest open dates first, and then all in their order', async () => {
  await atFirstScreen();
  expect([useFamily().cases, ids(useFamily().dates)]).toEqual([cases, ['1', '2', '3', '4', '5']]);
  await loadTheRest();
  expect([useFamily().storage, useFamily().dates]).toEqual(['ready', dates]);
});

it('shows the same first screen before the rest is read as after', async () => {
  const typed = fc.record({
    kind: fc.constantFrom(...OWN_DATE_KINDS),
    day: fc.integer({ min: -3, max: 8 }).map((days) => dayFromNow(days)),
    time: fc.constantFrom('', '08:30', '09:00', '23:30'),
    zone: fc.constantFrom(...Object.keys(COURT_ZONES)),
    doneAt: fc.constantFrom(null, null, DONE),
  });
  function firstScreen() {
    const { overdue, clashOf } = useOverview();
    const rows = useAgenda().ahead.slice(0, COMING_UP_ROWS);
    return { overdue, rows, clashes: rows.map(clashOf), hasSeveral: hasSeveralDates() };
  }

  const phone = await phoneWith({ cases });
  await fc.assert(
    fc.asyncProperty(fc.array(typed, { maxLength: 14, size: 'max' }), fc.nat(47), async (all, hours) => {
      await useFamily().change(() => ({ dates: all.map((one, index) => aDate({ ...one, id: `${index}` })) }));
      phone.now = NOW + hours * HOUR;
      await phone.launchToFirstScreen();
      const before = firstScreen();
      await loadTheRest();
      expect(before).toEqual(firstScreen());
    }),
  );
});

it('gives a change made on the first screen every date', async () => {
  const phone = await atFirstScreen();
  await useFamily().change((data) => ({ dates: data.dates.filter(({ doneAt }) => !doneAt) }));
  await phone.launch();
  expect(useFamily().dates).toEqual(dates.slice(1));
});

it('names a damaged date at once, and lets it hide no other', async () => {
  const phone = await phoneWith({ cases, dates });
  phone.select("UPDATE records SET body = '{\"day' WHERE id = '2'");
  await phone.launchToFirstScreen();
  expect([ids(useFamily().damaged), ids(useFamily().dates)]).toEqual([['2'], ['1', '3', '4', '5']]);
});

it('says so when the rest cannot be read, keeps no part as the whole, and loses nothing', async () => {
  await atFirstScreen();
  const { select } = useSqlite();
  useSqlite().select = () => Promise.reject(new Error('disk I/O error'));
  await expect(useFamily().change(() => ({ cases: [] }))).rejects.toThrow();
  expect([useFamily().storage, useFamily().dates]).toEqual(['failed', []]);
  useSqlite().select = select;
  await useFamily().retry();
  expect([useFamily().storage, useFamily().cases, useFamily().dates]).toEqual(['ready', cases, dates]);
});

it('does not wait for a database that opens late, and still reads all of it', async () => {
  const phone = await phoneWith({ cases, dates });
  let answer;
  const launched = phone.launchToFirstScreen(() => {
    useSqlite().open = () => new Promise((resolve) => (answer = resolve));
  });
  await loadTheRest();
  await expect.poll(() => answer).toBeDefined();
  expect(useFamily().storage).toBe('loading');
  answer();
  await launched;
  await expect.poll(() => useFamily().dates).toEqual(dates);
});
