import fc from 'fast-check';
import { expect, it } from 'vitest';
import { statusReply } from '../../../stand-ins/uscis/replies';
import { readStatus } from './read-status';

const RECEIPT = 'EAC9999103403';
const { case_status: sample } = statusReply(RECEIPT, ['approved', '2023-09-05']).body;
const read = (fields) => readStatus({ case_status: { ...sample, ...fields } }, RECEIPT);
const readBody = (body) => read({ current_case_status_desc_en: body });

it.each([
  ['On September 5, 2023, we approved it. Call by October 1, 2023.', '2023-09-05'],
  ['<p> As of  Sept. 05, 2023, we are holding your card for 180 days.</p>', '2023-09-05'],
  ['on&nbsp;MAY 4 2026 we mailed it', '2026-05-04'],
  ['The next step is an interview.<br><br>As of January 4, 2027, your case has been pending for 148 days.', null],
  ['As of January 4, 2027, your case has been pending with USCIS for 148 days.', null],
  ['On February 30, 2023, we approved it.', null],
  ['', null],
])('finds the opening date of %j', (body, date) => {
  expect(readBody(body).openingDate).toBe(date);
});

it('keeps only plain markup and web links', () => {
  const { body } = readBody(
    '<script>steal()</script><img src=x onerror=steal()>Go<br><a href="https://www.uscis.gov/e-request" target="_blank" onclick="steal()">here</a> <a href="javascript:steal()">no</a> <a href="/#/account">no</a>',
  );
  expect(body).toBe('Go<br /><a href="https://www.uscis.gov/e-request">here</a> no no');
});

it('reads a title as text', () => {
  expect(read({ current_case_status_text_en: " Response To <b>USCIS'</b>\nRequest & Fee\u0000" }).title).toBe(
    "Response To USCIS' Request & Fee",
  );
});

it('does without Spanish, the form and the history', () => {
  const bare = { current_case_status_text_en: 'Case Was Approved', current_case_status_desc_en: 'Approved.' };
  expect(readStatus({ case_status: bare }, RECEIPT)).toMatchObject({ titleEs: null, formType: null, history: [] });
});

it('reads both spellings of a history date, and leaves out a line that has neither', () => {
  const lines = ['2023-09-05', '08-01-2023 14:28:46', 'soon', null].map((date) => ({ date, completed_text_en: 'x' }));
  expect(read({ hist_case_status: lines }).history.map(({ date }) => date)).toEqual(['2023-09-05', '2023-08-01']);
});

it.each([
  { current_case_status_text_en: { value: 'Case Was Approved' } },
  { current_case_status_text_en: ' <br> ' },
  { current_case_status_desc_en: null },
  { current_case_status_desc_en: 'x'.repeat(20_001) },
  { hist_case_status: 'none' },
  { receiptNumber: 'EAC9999103404' },
  { current_case_status_desc_en: 'On May 4, 2026, we denied your form, Receipt Number IOE0900000002.' },
])('calls a reply malformed (%#)', (fields) => {
  expect(read(fields)).toBeUndefined();
});

it.each([
  [{ submittedDate: '11-02-2022 09:15:00' }, '2022-11-02'],
  [{ hist_case_status: [{ date: '2022-03-04', completed_text_en: 'We received your Form I-485.' }] }, '2022-03-04'],
  [{ hist_case_status: [{ date: '2022-03-04', completed_text_en: 'We received your response.' }] }, null],
  [{ current_case_status_text_en: 'Case Was Received' }, '2023-09-05'],
  [{ submittedDate: {} }, null],
])('finds the day on which the form was received (%#)', (fields, day) => {
  expect(read(fields).receivedOn).toBe(day);
});

it('never throws, whatever a field holds', () => {
  const anything = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(sample)), anything, (field, value) => {
      expect(read({ [field]: value })?.title).not.toBe('');
    }),
    { numRuns: 500 },
  );
});
