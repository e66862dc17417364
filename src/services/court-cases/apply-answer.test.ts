import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyAnswer } from './apply-answer';
import { summarizeCase } from './case-summary';
import { comingHearings, formerHearings } from './coming-hearings';
import { isPast } from '@/services/family/hearing-phase';
import { aCase, aHearing, anyHearing, found, NOW } from './testing/cases';

const DAY = 86_400_000;
const after = (answers, start = aCase()) =>
  answers.reduce((courtCase, answer) => applyAnswer(courtCase, answer, NOW).courtCase, start);
const differences = (before, next) => applyAnswer(after([found(before)]), found(next), NOW).differences;
const anyFailure = fc
  .constantFrom('notFound', 'nationalityRefused', 'withheld', 'checkRequired', 'error')
  .map((outcome) => ({ outcome }));
const anyAnswer = fc.oneof(
  anyHearing.map((hearing) => found(hearing)),
  fc.constant(found()),
  anyFailure,
);

it.each([
  [{ day: '2031-09-09' }, [['date', '2031-09-09', '2031-06-17', true]]],
  [{ time: '13:00' }, [['time', '13:00', '08:30', true]]],
  [{ day: '2031-04-08' }, []],
  [{ judge: 'Sample, Lee' }, []],
])('the first answer is news only if it is earlier than the typed %j', (parts, expected) => {
  const typed = aCase({ hearings: [aHearing({ source: 'notice', ...parts })] });
  expect(applyAnswer(typed, found(aHearing()), NOW).differences.map(Object.values)).toEqual(expected);
});

const order = (day) => ({ outcome: 'decided', findings: [{ kind: 'removalOrdered', day }] });
const due = (kind, day) => ({ deadlines: [{ kind, day }] });
const clock = (running, days = 90) => ({ asylumClock: { days, running } });

it.each([
  [order('2025-03-03'), order('2027-01-04'), ['outcome', 'removalOrdered:2025-03-03', 'removalOrdered:2027-01-04']],
  [{}, due('appeal', '2031-04-01'), ['appeal', '', '2031-04-01']],
  [due('brief', '2031-04-01'), due('brief', '2031-03-21'), ['brief', '2031-04-01', '2031-03-21']],
  [due('brief', '2031-04-01'), {}, ['brief', '2031-04-01', '']],
  [clock(true), clock(false), ['clock', 'running', 'stopped']],
  [clock(true), {}, ['clock', 'running', '']],
  [clock(false), clock(true), ['clock', 'stopped', 'running']],
  [clock(true), clock(true, 97), undefined],
  [{}, clock(true), undefined],
])('from %j to %j, the news is %j', (before, next, expected) => {
  const news = applyAnswer(after([found(undefined, before)]), found(undefined, next), NOW).differences;
  expect(news.map(Object.values)).toEqual(expected ? [[...expected, false]] : []);
});

it('a hearing that has begun is kept as held when the court lists the next, and its notice with it', () => {
  const noon = Date.parse('2031-06-17T16:00Z');
  const before = after([found(aHearing())], aCase({ hearings: [aHearing({ source: 'notice' })] }));
  const { courtCase } = applyAnswer(before, found(aHearing({ day: '2031-09-09' })), noon);
  expect(summarizeCase(courtCase, [], noon)).toMatchObject({ needsChoice: false, coming: [{ day: '2031-09-09' }] });
  expect(formerHearings(courtCase, noon)).toMatchObject([{ day: '2031-06-17' }]);
});

it.each([
  [
    { day: '2031-06-18', time: '08:00' },
    [
      ['date', '2031-06-17', '2031-06-18', false],
      ['time', '08:30', '08:00', false],
    ],
  ],
  [{ day: '2031-06-16' }, [['date', '2031-06-17', '2031-06-16', true]]],
  [{ time: '08:00' }, [['time', '08:30', '08:00', true]]],
  [{ type: 'individual' }, [['type', 'master', 'individual', false]]],
  [{ medium: 'online' }, [['medium', 'inPerson', 'online', false]]],
  [{ judge: 'Sample, Lee' }, [['judge', 'Example, Pat', 'Sample, Lee', false]]],
  [
    { court: 'VARICK', address: '201 VARICK ST' },
    [
      ['court', 'NEW YORK CITY, NEW YORK', 'VARICK', false],
      ['address', '26 FEDERAL PLZ, NEW YORK, NY 10278', '201 VARICK ST', false],
    ],
  ],
  [{ judge: 'EXAMPLE,  PAT', address: '26 Federal Plz. New York NY 10278' }, []],
])('%j is recorded with old and new values', (change, expected) => {
  expect(differences(aHearing(), aHearing(change)).map(Object.values)).toEqual(expected);
});

it('a hearing that gives way to a decision is a change of outcome', () => {
  const decided = found(undefined, { outcome: 'decided', findings: [{ kind: 'removalOrdered', day: null }] });
  expect(applyAnswer(after([found(aHearing())]), decided, NOW).differences).toContainEqual({
    field: 'outcome',
    oldValue: 'hearing',
    newValue: 'removalOrdered',
    earlier: false,
  });
});

it('a failure changes nothing but the note of it', () => {
  fc.assert(
    fc.property(fc.array(anyAnswer), anyFailure, (history, failure) => {
      const before = after(history);
      const { courtCase, differences } = applyAnswer(before, failure, NOW + DAY);
      expect({ ...courtCase, failure: null }).toEqual({ ...before, failure: null });
      expect(differences).toEqual([]);
    }),
  );
});

it('the same answer twice is no news', () => {
  fc.assert(
    fc.property(
      fc.array(anyAnswer),
      anyAnswer,
      (history, answer) => applyAnswer(after([...history, answer]), answer, NOW).differences.length === 0,
    ),
  );
});

it('no run of answers loses a typed day, or the last day that the court gave', () => {
  fc.assert(
    fc.property(anyHearing, fc.array(anyAnswer), (typed, answers) => {
      const courtCase = after(answers, aCase({ hearings: [{ ...typed, source: 'notice' }] }));
      const owed = [typed, answers.findLast(({ hearing }) => hearing)?.hearing].filter(
        (hearing) => hearing && !isPast(hearing, NOW),
      );
      expect([...formerHearings(courtCase, NOW), ...comingHearings(courtCase, NOW)].map(({ day }) => day)).toEqual(
        expect.arrayContaining(owed.map(({ day }) => day)),
      );
    }),
  );
});

it('a notice that agrees with the court is one hearing, and fills what the court left out', () => {
  const courtCase = after([found(aHearing({ time: null }))], aCase({ hearings: [aHearing({ source: 'notice' })] }));
  expect(summarizeCase(courtCase, [], NOW)).toMatchObject({
    needsChoice: false,
    coming: [{ source: 'listed', at: '2031-06-17T12:30:00.000Z' }],
  });
});

it('a dropped hearing that comes back is in doubt no more', () => {
  expect(summarizeCase(after([found(aHearing()), found()]), [], NOW).needsChoice).toBe(true);
  expect(summarizeCase(after([found(aHearing()), found(), found(aHearing())]), [], NOW).needsChoice).toBe(false);
});

it('a clock that ran ahead during a check loses no hearing, and leaves the answer unconfirmed', () => {
  const { courtCase } = applyAnswer(after([found(aHearing())]), found(), NOW + 400 * DAY);
  expect(summarizeCase(courtCase, [], NOW)).toMatchObject({
    coming: [{ day: '2031-06-17' }],
    isFresh: false,
    needsCheck: true,
  });
});

it('with no zone, a day is not past while it goes on in any court', () => {
  const hearing = aHearing({ zone: null });
  expect(isPast(hearing, Date.parse('2031-06-18T10:59:00Z'))).toBe(false);
  expect(isPast(hearing, Date.parse('2031-06-18T11:00:00Z'))).toBe(true);
});

it('a dropped hearing that comes back with another judge records that too', () => {
  const dropped = after([found(aHearing()), found()]);
  expect(applyAnswer(dropped, found(aHearing({ judge: 'Sample, Lee' })), NOW).differences).toContainEqual({
    field: 'judge',
    oldValue: 'Example, Pat',
    newValue: 'Sample, Lee',
    earlier: false,
  });
});

it('a time from the notice and a zone from the court make an instant', () => {
  const typed = aCase({ hearings: [aHearing({ source: 'notice', zone: null, address: null })] });
  expect(comingHearings(after([found(aHearing({ time: null }))], typed), NOW)).toMatchObject([
    { at: '2031-06-17T12:30:00.000Z' },
  ]);
});

describe('a court date that the person set aside for a typed one', () => {
  const typed = aHearing({ source: 'notice', day: '2031-03-04', choice: 'kept' });
  const chosen = { ...after([found(aHearing())]), hearings: [aHearing({ choice: 'muted' }), typed] };
  const afterTyped = NOW + 3 * DAY;
  const days = (courtCase, now) => comingHearings(courtCase, now).map(({ day }) => day);

  it('counts again once the typed day is over, and asks for a check', () => {
    expect(days(chosen, NOW)).toEqual(['2031-03-04']);
    expect(summarizeCase(chosen, [], afterTyped)).toMatchObject({
      coming: [{ day: '2031-06-17' }],
      muted: undefined,
      isFresh: false,
    });
  });

  it('goes when the court drops it, unless it counts again by then', () => {
    expect(applyAnswer(chosen, found(), NOW).courtCase.hearings).toEqual([typed]);
    expect(days(applyAnswer(chosen, found(), afterTyped).courtCase, afterTyped)).toEqual(['2031-06-17']);
  });
});
