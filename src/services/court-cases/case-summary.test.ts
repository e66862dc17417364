import { expect, it } from 'vitest';
import { applyAnswer } from './apply-answer';
import { netMove, summarizeCase } from './case-summary';
import { aCase, aHearing, found, NOW } from './testing/cases';

const DAY = 86_400_000;

/** The changes, newest first, as the court gives these days in turn. */
function changesThrough(days) {
  let courtCase = aCase();
  const changes = [];
  for (const day of days) {
    const result = applyAnswer(courtCase, found(day && aHearing({ day: `2031-${day}` })), NOW);
    courtCase = result.courtCase;
    changes.unshift(...result.differences);
  }
  return changes;
}

it.each([
  [['06-17', '04-08', '05-06'], { oldValue: '2031-06-17', earlier: true }],
  [['06-17', '04-08', '07-01'], { oldValue: '2031-06-17', earlier: false }],
  [['06-17', '04-08', undefined], { oldValue: '2031-06-17', earlier: true }],
  [['06-17', undefined, '04-08'], { oldValue: '', earlier: true }],
])('the unseen moves %j are told from the date that the person last saw', (days, expected) => {
  expect(netMove(changesThrough(days))).toMatchObject(expected);
});

it.each([[['06-17', undefined]], [['06-17', '07-01', '06-17']]])('%j strikes out no date', (days) => {
  expect(netMove(changesThrough(days))).toBeUndefined();
});

it('an answer dated by a clock that ran ahead has no age, and does not settle a hearing that has passed', () => {
  const typed = aCase({ hearings: [aHearing({ source: 'notice', day: '2031-03-04' })] });
  const { courtCase } = applyAnswer(typed, found(), NOW + 400 * DAY);
  expect(summarizeCase(courtCase, [], NOW + 3 * DAY)).toMatchObject({
    answeredAt: undefined,
    passed: { day: '2031-03-04' },
  });
});
