import { expect, it } from 'vitest';
import { applyAnswer } from './apply-answer';
import { describeNews } from './case-news';
import { comingHearings } from './coming-hearings';
import { aCase, aHearing, found, NOW } from './testing/cases';

/** The news after the court has given these hearings in turn, with nobody looking. */
function newsAfter(hearings, courtCase = aCase()) {
  const changes = [];
  for (const hearing of hearings) {
    const parts = typeof hearing === 'string' ? { day: `2031-${hearing}` } : hearing;
    const result = applyAnswer(courtCase, found(parts && aHearing(parts)), NOW);
    courtCase = result.courtCase;
    changes.unshift(...result.differences);
  }
  return describeNews(changes, comingHearings(courtCase, NOW));
}

it.each([
  [['06-17', '09-09', '08-05'], false],
  [['06-17', '04-08', '07-01'], false],
  [['06-17', '04-08', '05-06'], true],
  [['06-17', '09-09', '05-06'], true],
  [['06-17', '04-08', undefined], true],
  [['06-17', undefined, '04-08'], true],
  [['06-17', undefined, '09-09'], false],
])('the unseen moves %j are told from June 17, and as earlier: %s', (days, isEarlier) => {
  expect(newsAfter(days)).toMatchObject({ was: { day: '2031-06-17' }, isEarlier });
});

it('a change of hour gives the whole date that was', () => {
  expect(newsAfter([{}, { time: '08:00' }])).toMatchObject({
    was: { day: '2031-06-17', time: '08:30' },
    isEarlier: true,
    wasStillStands: false,
  });
});

it('an earlier hour on a later day is not earlier', () => {
  expect(newsAfter([{}, { day: '2031-07-01' }, { day: '2031-07-01', time: '08:00' }]).isEarlier).toBe(false);
});

it('the same hour in a zone further east is earlier', () => {
  const seattle = { zone: 'America/Los_Angeles', address: '915 2ND AVENUE, SEATTLE, WA 98174' };
  expect(newsAfter([seattle, {}]).isEarlier).toBe(true);
});

it('a date that the court only stopped listing has not moved', () => {
  expect(newsAfter(['06-17', undefined]).was).toBeUndefined();
});

it('a date that moved and came back is no change', () => {
  expect(newsAfter(['06-17', '04-08', '06-17'])).toMatchObject({ changes: [], was: undefined, isEarlier: false });
});

it('a first answer before the typed date is earlier, and the typed date still stands', () => {
  const typed = aCase({ hearings: [aHearing({ source: 'notice' })] });
  expect(newsAfter(['04-08'], typed)).toMatchObject({
    was: { day: '2031-06-17' },
    isEarlier: true,
    wasStillStands: true,
  });
});
