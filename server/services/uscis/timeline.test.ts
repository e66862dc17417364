import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openingDate } from './read-status';
import { buildTimeline } from './timeline';

const line = (date, text = 'We received your Form I-485, Application to Register Permanent Residence.') => ({
  date,
  text,
  textEs: null,
});
const event = (title, body, seenAt = '2027-01-05T12:00:00.000Z') => ({
  id: title,
  title,
  body,
  statusDate: openingDate(body),
  seenAt,
});
const told = (events, history) =>
  buildTimeline(events, history).map(({ date, text }) => `${date} ${text.slice(0, 22)}`);

const APPROVED = event('Approved', 'On December 14, 2026, we approved your Form I-130, Receipt Number X. Read it.');
const INTERVIEWED = event(
  'Interview Completed',
  'Your interview for your Form I-485, Application to Register Permanent Residence, was completed, and your case must be reviewed. If you have not received a notice, ask.',
);
const INTERVIEW_LINE = line('2026-09-09', 'Your interview was completed, and your case must be reviewed.');

it("tells a step once, keeps another of the same day, and dates an undated event by USCIS's clock", () => {
  const history = [line('2026-12-14', 'We held the interview.'), line('2026-12-14', 'We approved your Form I-130.')];
  expect(told([event('Next Step', '', '2027-01-02T02:00:00.000Z'), APPROVED], history)).toEqual([
    '2027-01-01 Next Step',
    '2026-12-14 Approved',
    '2026-12-14 We held the interview.',
  ]);
});

it("tells an undated status once, on the day that USCIS's history gives it", () => {
  const history = [line('2026-01-02'), INTERVIEW_LINE];
  expect(told([INTERVIEWED], history)).toEqual(['2026-09-09 Interview Completed', '2026-01-02 We received your Form ']);
  expect(told([APPROVED, INTERVIEWED], history)).toEqual([
    '2026-12-14 Approved',
    '2026-09-09 Interview Completed',
    '2026-01-02 We received your Form ',
  ]);
});

it('puts an undated status below the one that followed it, however late we saw it', () => {
  expect(told([APPROVED, INTERVIEWED], [line('2026-01-02')])).toEqual([
    '2026-12-14 Approved',
    '2026-12-14 Interview Completed',
    '2026-01-02 We received your Form ',
  ]);
});

it('has the current status on top, and every event in its order', () => {
  const events = fc.shuffledSubarray([APPROVED, INTERVIEWED, event('Prints', 'As of May 4, 2026, we have them.')]);
  const history = fc.subarray([line('2026-01-02'), INTERVIEW_LINE, line('2027-03-03', 'We mailed a card.')]);
  fc.assert(
    fc.property(events, history, (ours, theirs) => {
      const ids = buildTimeline(ours, theirs).map(({ eventId }) => eventId);
      expect(ids.filter(Boolean)).toEqual(ours.map(({ id }) => id));
      expect(ids[0] ?? undefined).toBe(ours[0]?.id);
    }),
  );
});
