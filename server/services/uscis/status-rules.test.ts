import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openingDate } from './read-status';
import { isEvent, mergeHistory } from './status-rules';

const line = (date, text = 'We received your form.', textEs = null) => ({ date, text, textEs });

describe('isEvent', () => {
  const TITLE = 'Interview Was Scheduled';
  const DATED = 'On May 4, 2026, we scheduled your interview.';
  const UNDATED = 'We set your ceremony. If no notice comes by December 21, 2026, ask for a copy.';
  const AS_OF = 'As of January 4, 2027, your fingerprints have been applied.';
  const history = [line('2026-01-02')];
  const follows = (before, body, more = {}) =>
    isEvent(
      { statusTitle: TITLE, statusBody: before, statusDate: openingDate(before), history },
      { title: TITLE, body, openingDate: openingDate(body), history, ...more },
    );

  it.each([
    ['nothing differs', DATED, DATED, false],
    ['the opening date differs', DATED, DATED.replace('May 4', 'June 1'), true],
    ['a date is only spelt another way', DATED, DATED.replace('May 4,', 'MAY 04'), false],
    ['the text is reworded', DATED, `${DATED} Bring your notice.`, false],
    ['the body loses its date', DATED, 'We scheduled your interview.', false],
    ['an undated text has a new date', UNDATED, UNDATED.replace('December 21, 2026', 'February 18, 2027'), true],
    ['the appointment moves', `${DATED} Come on June 9, 2026.`, `${DATED} Come on July 1, 2026.`, true],
    ['it moves, in figures', `${DATED} Come on 06/09/2026.`, `${DATED} Come on 07/01/2026.`, true],
    ['only its hour moves', `${DATED} Come at 9:00 AM.`, `${DATED} Come at 1:30 PM.`, true],
    ['only the "As of" date moves on', AS_OF, AS_OF.replace('4', '5'), false],
    ['a later "As of" date moves on', `${UNDATED} ${AS_OF}`, `${UNDATED} ${AS_OF.replace('4', '5')}`, false],
    ['a new "As of" date opens another text', AS_OF, 'As of March 1, 2027, we need them again.', true],
  ])('when %s', (_name, before, body, expected) => {
    expect(follows(before, body)).toBe(expected);
  });

  it.each([
    ['the title differs only in case and spaces', DATED, { title: ' interview was  SCHEDULED' }, false],
    ['the title differs', DATED, { title: 'Case Was Approved' }, true],
    ['only the history of a dated status grows', DATED, { history: [line('2026-07-07')] }, false],
    ['an undated status gets an old line of history late', UNDATED, { history: [line('2025-03-03')] }, false],
    ['an undated status has a newly dated line of history', UNDATED, { history: [line('2026-07-07')] }, true],
  ])('when %s', (_name, body, change, expected) => {
    expect(follows(body, body, change)).toBe(expected);
  });

  it('alerts on any new day of an appointment, and on no "As of" day', () => {
    const day = fc
      .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
      .map((date) => date.toLocaleDateString('en-US', { dateStyle: 'long' }));
    const body = (asOf, visit) => `As of ${asOf}, your visit is set for ${visit}.`;
    fc.assert(
      fc.property(day, day, day, day, (asOf, laterAsOf, visit, laterVisit) => {
        expect(follows(body(asOf, visit), body(laterAsOf, visit))).toBe(false);
        expect(follows(body(asOf, visit), body(laterAsOf, laterVisit))).toBe(visit !== laterVisit);
      }),
    );
  });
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
