import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { actionFor, buildTimeline, isEvent, mergeHistory } from './status-rules';

const line = (date, text = 'We received your form.', textEs = null) => ({ date, text, textEs });

describe('isEvent', () => {
  const known = { statusTitle: 'Interview Was Scheduled', statusDate: '2026-05-04', history: [line('2026-01-02')] };
  const same = { title: known.statusTitle, openingDate: known.statusDate, history: known.history };

  it.each([
    ['nothing differs', {}, false],
    ['the title differs only in case and spaces', { title: ' interview was  SCHEDULED' }, false],
    ['the title differs', { title: 'Case Was Approved' }, true],
    ['the opening date differs', { openingDate: '2026-06-01' }, true],
    ['only the history of a dated status grows', { history: [line('2026-03-03')] }, false],
    ['the body loses its date', { openingDate: null, history: [line('2026-05-04')] }, false],
    ['an undated status gets an old line of history late', { openingDate: null, history: [line('2026-03-03')] }, false],
    ['an undated status has a newly dated line of history', { openingDate: null, history: [line('2026-07-07')] }, true],
  ])('when %s', (_name, change, expected) => {
    expect(isEvent(known, { ...same, ...change })).toBe(expected);
  });
});

it.each([
  ['request for initial evidence was sent', 'respond'],
  [' Interview Was Rescheduled', 'attend'],
  ['Case Was Denied', 'read_decision'],
  ['CASE STATUS', 'contact_uscis'],
  ['Expedite Request Denied', null],
  ["Response To USCIS' Request For Evidence Was Received", null],
  ['Case is Ready to Be Scheduled for An Interview', null],
  ['constructor', null],
])('reads the action of %j', (title, action) => {
  expect(actionFor(title)).toBe(action);
});

it('merges history without losing or repeating a line', () => {
  const dates = fc.constantFrom('2026-01-01', '2026-02-02', '2026-03-03');
  const lines = fc.array(fc.tuple(dates, fc.constantFrom('a', 'b')).map(([date, text]) => line(date, text)));
  const keys = (entries) => entries.map(({ date, text }) => date + text);
  fc.assert(
    fc.property(lines, lines, (known, fresh) => {
      const merged = mergeHistory(known, fresh);
      expect(keys(merged).sort()).toEqual([...new Set(keys([...known, ...fresh]))].sort());
      expect(mergeHistory(merged, fresh)).toEqual(merged);
    }),
  );
});

it("tells a step once, keeps another of the same day, and dates an undated event by USCIS's clock", () => {
  const events = [
    { id: 'new', title: 'Next Step', body: '', statusDate: null, seenAt: '2026-09-02T02:00:00.000Z' },
    { id: 'old', title: 'Approved', body: 'On May 4, 2026, we approved your Form I-130, so', statusDate: '2026-05-04' },
  ];
  const history = [
    line('2026-01-02'),
    line('2026-05-04', 'We held the interview.'),
    line('2026-05-04', 'We approved your Form I-130.'),
  ];
  expect(buildTimeline(events, history).map(({ date, text }) => `${date} ${text}`)).toEqual([
    '2026-09-01 Next Step',
    '2026-05-04 Approved',
    '2026-05-04 We held the interview.',
    '2026-01-02 We received your form.',
  ]);
});
