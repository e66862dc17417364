import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, HOUR } from '@/pipes/dates';
import { anItem, anyItem, days } from '@/services/agenda/testing/items';
import { anyPhoneZone, dayFromNow, NOW } from '@/services/court-cases/testing/cases';
import { planReminders } from './plan-reminders';

const plan = (items, parts = {}) =>
  planReminders(items, { now: NOW, phoneZone: 'America/New_York', isExact: false, ...parts });
const ofItems = (reminders) => reminders.filter(({ item }) => item);
const times = (reminders, wanted) =>
  reminders.filter(({ kind }) => kind === wanted).map(({ at }) => new Date(at).toISOString().slice(5, 16));
const naming = (reminders, wanted) => reminders.filter(({ item, also = [] }) => [item, ...also].includes(wanted));
const appealOn = (day) => anItem({ kind: 'appeal', day, time: null, zone: null, reminderOffsets: days(3, 1, 0) });

it('a hearing keeps its last reminder, and weekly checks keep clear of it', () => {
  const reminders = plan([anItem()]);
  expect(times(ofItems(reminders), 'chosen')).toEqual(['06-10T12:30', '06-17T10:30']);
  const inJune = times(reminders, 'check')
    .slice(0, 18)
    .filter((time) => time.startsWith('06'));
  expect(inJune).toEqual(['06-02T14:00', '06-23T14:00', '06-30T14:00']);
});

it("an appointment on the eve of a hearing is reminded of earlier, and not in the hearing's way", () => {
  const checkIn = anItem({ kind: 'checkIn', day: '2031-06-16', time: '14:00', reminderOffsets: days(0) });
  const reminders = plan([checkIn, anItem()]);
  expect(
    times(
      reminders.filter(({ item }) => item === checkIn),
      'chosen',
    ),
  ).toEqual(['06-16T00:00']);
});

it('the last day to appeal does not lose its reminder to an appointment on the day before', () => {
  const onTheDay = { time: null, zone: null, reminderOffsets: days(0) };
  const lawyer = anItem({ kind: 'lawyer', day: dayFromNow(1), ...onTheDay });
  const appeal = anItem({ kind: 'appeal', day: dayFromNow(2), ...onTheDay });
  expect(ofItems(plan([lawyer, appeal])).map(({ item }) => item)).toContain(appeal);
});

it.each([
  ['2031-06-15T12:00', '2031-06-16', ['06-16T00:00'], 'its own, the evening before'],
  ['2031-06-15T22:00', '2031-06-16', ['06-16T12:00'], 'its own, though the hearing is under a day later'],
  ['2031-06-16T12:00', '2031-06-17', ['06-17T10:30'], "the hearing's last"],
])('at %s, a deadline on %s beside the hearing of June 17 is reminded of at %j: %s', (now, day, expected) => {
  const [appeal, hearing] = [appealOn(day), anItem()];
  const reminders = plan([appeal, hearing], { now: Date.parse(`${now}-04:00`) });
  expect(times(naming(reminders, appeal), 'chosen')).toEqual(expected);
  expect(times(naming(reminders, hearing), 'chosen').at(-1)).toBe('06-17T10:30');
});

it("a deadline in a fortnight of daily hearings is named in that morning's reminder", () => {
  const hearings = Array.from({ length: 12 }, (_, index) => anItem({ day: dayFromNow(20 + index) }));
  const appeal = appealOn(dayFromNow(30));
  expect(naming(plan([...hearings, appeal]), appeal)).toMatchObject([{ item: { day: appeal.day }, also: [appeal] }]);
});

/** Up to 12 dates within a fortnight, from tomorrow or in some months. */
const crowded = fc
  .tuple(fc.constantFrom(1, 100), fc.array(fc.tuple(anyItem, fc.nat(13)), { maxLength: 12, size: 'max' }))
  .map(([first, list]) =>
    list.map(([{ kind, ownerId, place, time, zone, reminderOffsets }, later]) =>
      anItem({ kind, ownerId, place, time, zone, reminderOffsets, day: dayFromNow(first + later) }),
    ),
  );

function holds(rule) {
  const check = (items, phoneZone) => {
    const owed = ofItems(plan(items, { phoneZone, places: Infinity, isExact: true })).filter(
      ({ kind }) => kind !== 'after',
    );
    const lasts = items.flatMap((item) => owed.findLast((one) => one.item === item) ?? []);
    rule(plan(items, { phoneZone }), lasts);
  };
  return () => fc.assert(fc.property(crowded, anyPhoneZone, check), { numRuns: 100 });
}

it(
  "every date is reminded of in its last nine days, and a hearing's last stays where it was",
  holds((reminders, lasts) => {
    for (const { item, at } of lasts) {
      const earliest = item.hearing ? at : at - 8.5 * DAY;
      expect(naming(reminders, item).some((one) => one.at >= earliest && one.at <= at)).toBe(true);
    }
  }),
);

it(
  'all are over a day apart, but for the last before each hearing, and one so soon that nothing could carry it',
  holds((reminders, lasts) => {
    const isLast = (one) => lasts.some(({ item, at }) => item === one.item && at === one.at);
    const isHearings = (one) => isLast(one) && one.item.kind === 'hearing';
    const isSoon = (one) => isLast(one) && one.at <= NOW + 36 * HOUR;
    for (const [index, one] of reminders.slice(1).entries()) {
      const before = reminders[index];
      const isSpared = isHearings(before) ? isHearings(one) : isSoon(before);
      if (!isSpared) expect(one.at - before.at).toBeGreaterThan(DAY);
    }
  }),
);
