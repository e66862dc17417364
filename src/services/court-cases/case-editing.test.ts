import { expect, it } from 'vitest';
import { useFamily } from '@/services/family/family';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { applyAnswer } from './apply-answer';
import { saveCase } from './case-editing';
import { aCase, aHearing, found, NOW } from './testing/cases';

const typed = aHearing({ source: 'notice', day: '2031-05-20' });

it.each([
  ["a stranger's name, never confirmed, keeps the typed hearing", 'STRANGER, PAT', 'Rosa', [typed]],
  ['a confirmed name keeps nothing', undefined, 'Rosa', []],
  ['a name never confirmed, for another person, keeps nothing', 'EXAMPLE, ROSA', 'Luis', []],
])('changing the number after %s', async (_, name, label, hearings) => {
  await phoneWith({ cases: [applyAnswer(aCase({ hearings: [typed] }), found(aHearing(), { name }), NOW).courtCase] });
  await saveCase({ label, aNumber: '076543218', nationality: 'MX' }, 'rosa');
  expect(useFamily().cases).toMatchObject([{ hearings, record: null, nameToConfirm: null }]);
});
