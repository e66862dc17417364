import fc from 'fast-check';
import { expect, it } from 'vitest';
import { meanings } from '../../data/uscis-statuses.json';
import { guessMeaning, statusMeaning } from './uscis-meaning';

const listed = Object.entries(meanings).flatMap(([name, { titles, action }]) =>
  titles.map((title) => ({ title, name, action })),
);

it.each([
  ['request for initial evidence was sent', 'respond'],
  [' Interview Was Rescheduled.', 'attend'],
  ['CASE STATUS', 'contact_uscis'],
  ['Decision Was Mailed', 'read_decision'],
  ['Case Was Sent To The Executive Office of Immigration Review', 'check_court'],
  ['Form G-28 Was Rejected Because It Was Improperly Filed', undefined],
  ['Expedite Request Denied', undefined],
  ['Response To USCIS’ Request For Evidence Was Received', undefined],
  ['Case is Ready to Be Scheduled for An Interview', undefined],
  ['constructor', undefined],
  // None of these is listed.
  ['Case Was Terminated', 'read_decision'],
  ['Case Was Rejected', 'refile'],
  ['Case Rejected Because It Was Improperly Filed', 'refile'],
  ['Request for Evidence Was Sent', 'respond'],
  ['Request for Evidence (RFE) Was Issued', 'respond'],
  ['Additional Evidence Was Requested', 'respond'],
  ['Response To Request For Evidence Was Not Received', 'respond'],
  ['Notice of Intent to Deny Was Mailed', 'respond'],
  ['Denial Notice Was Mailed', 'read_decision'],
  ['Case Was Denied Because No Response Was Received', 'read_decision'],
  ['Case Was Received And Rejected', 'refile'],
  ['Your Form G-28 Was Rejected', undefined],
  ['Response To Notice of Intent to Deny Was Received', undefined],
  ['We Received Your Response To Our Request For Evidence', undefined],
  ['Request for Evidence Response Is Being Reviewed', undefined],
  ['Request for Evidence Was Cancelled', undefined],
  ['Notice of Intent to Deny Was Withdrawn', undefined],
  ['Request To Expedite Was Denied', undefined],
  ['Case Was Not Denied', undefined],
])('reads the action of %j', (title, action) => {
  expect(statusMeaning(title).action).toBe(action);
});

it('would give no listed title a wrong action, were it not listed', () => {
  const wrong = listed.filter(({ title, action }) => {
    const guess = guessMeaning(title);
    return guess && meanings[guess].action !== action;
  });
  // USCIS's text for this one tells of a decision, which its title does not show.
  expect(wrong.map(({ title }) => title)).toEqual(['Request Was Rejected']);
});

it('would find every listed request for evidence, intent, denial and rejection', () => {
  const plain = listed.filter(({ title, action }) => action && /evidence|intent|denied|denial|reject/i.test(title));
  expect(plain.length).toBeGreaterThan(25);
  expect(plain.filter(({ title }) => !guessMeaning(title))).toEqual([]);
});

it('reads a listed title whatever its letter case and spacing', () => {
  fc.assert(
    fc.property(fc.constantFrom(...listed), fc.constantFrom('  ', '\u00a0', '\n'), ({ title, name }, space) => {
      expect(statusMeaning(` ${title.toUpperCase().replaceAll(' ', space)}`).name).toBe(name);
    }),
  );
});

it('never calls a case finished by a title that is not listed', () => {
  expect(statusMeaning('Case Was Denied').finished).toBe('later');
  expect(statusMeaning('Application Was Denied')).toMatchObject({ name: 'denied', finished: undefined });
});
