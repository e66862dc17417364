import fc from 'fast-check';
import { expect, it } from 'vitest';
import { OFFSET_CHOICES } from '@/interfaces/reminder';
import { dayIn } from '@/pipes/dates';
import { buildAgenda } from '@/services/agenda/agenda';
import { aCase, aHearing, anyHearing, anyPhoneZone, dayFromNow, NOW } from '@/services/court-cases/testing/cases';
import { MOST_PLANNED, planReminders } from './plan-reminders';

const ZONE = 'America/New_York';
const times = (plan, wanted) => plan.filter(({ kind }) => kind === wanted).map(({ at }) => new Date(at).toISOString());
const planFor = (cases, now, zone) => planReminders(buildAgenda({ cases, dates: [] }, now), now, zone);
const withHearing = (hearing, parts = {}) => aCase({ hearings: [hearing], ...parts });
const anyCase = fc
  .record({ id: fc.uuid(), hearings: fc.tuple(anyHearing), reminderOffsets: fc.subarray(OFFSET_CHOICES) })
  .map(aCase);

it('comes 7 days, 1 day and 2 hours before, and skips what is past', () => {
  const cases = [withHearing(aHearing())];
  expect(times(planFor(cases, NOW, ZONE), 'item')).toEqual([
    '2031-06-10T12:30:00.000Z',
    '2031-06-16T12:30:00.000Z',
    '2031-06-17T10:30:00.000Z',
  ]);
  expect(times(planFor(cases, Date.parse('2031-06-16T12:30:00Z'), ZONE), 'item')).toEqual(['2031-06-17T10:30:00.000Z']);
});

it('with no time, comes on the right mornings', () => {
  expect(times(planFor([withHearing(aHearing({ time: null }))], NOW, 'Asia/Kolkata'), 'item')).toEqual([
    '2031-06-10T13:00:00.000Z',
    '2031-06-16T13:00:00.000Z',
    '2031-06-17T09:00:00.000Z',
  ]);
});

it('relatives at one hearing share a reminder; at two courts they do not', () => {
  const rosa = withHearing(aHearing());
  expect(planFor([rosa, { ...rosa, id: 'son' }], NOW, ZONE)).toEqual(planFor([rosa], NOW, ZONE));
  expect(times(planFor([rosa, withHearing(aHearing({ address: '201 VARICK ST' }))], NOW, ZONE), 'item')).toHaveLength(
    6,
  );
});

it('asks for a check each day of the last week, once for all cases, leaving Monday to the weekly one', () => {
  const plan = planFor([withHearing(aHearing()), withHearing(aHearing({ day: '2031-06-18' }))], NOW, ZONE);
  expect(times(plan, 'check')).toEqual([10, 11, 12, 13, 14, 15, 17].map((day) => `2031-06-${day}T14:00:00.000Z`));
});

it('keeps the soonest, in order and within the limit, whatever the cases', () => {
  fc.assert(
    fc.property(fc.array(anyCase, { maxLength: 30, size: 'max' }), anyPhoneZone, (cases, zone) => {
      const plan = planFor(cases, NOW, zone).map(({ at }) => at);
      expect(plan.length).toBeLessThanOrEqual(MOST_PLANNED);
      expect(plan).toEqual(plan.filter((at) => at > NOW).sort((a, b) => a - b));
      const horizon = plan.length < MOST_PLANNED ? Infinity : plan.at(-1);
      const owed = cases
        .flatMap(({ hearings: [{ at }], reminderOffsets }) =>
          at ? reminderOffsets.map((offset) => Date.parse(at) - offset * 60_000) : [],
        )
        .filter((at) => at > NOW && at < horizon);
      expect(plan).toEqual(expect.arrayContaining(owed));
    }),
    { numRuns: 50 },
  );
});

it('a hearing with no instant is reminded of on its day and the day before, on any phone', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 400 }), anyPhoneZone, (days, zone) => {
      const plan = planFor(
        [withHearing(aHearing({ day: dayFromNow(days), zone: null }), { reminderOffsets: [1440, 120] })],
        NOW,
        zone,
      );
      expect(times(plan, 'item').map((at) => dayIn(zone, Date.parse(at)))).toEqual([
        dayFromNow(days - 1),
        dayFromNow(days),
      ]);
    }),
  );
});
