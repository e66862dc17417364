import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anItem, anyItem, days } from '@/services/agenda/testing/items';
import { NOW } from '@/services/court-cases/testing/cases';
import { translatorFor } from '@/services/language/language';
import { planReminders } from './plan-reminders';
import { notificationFor } from './reminder-words';

async function notifications(items, { language = 'en', isDiscreet = false, places = 62 } = {}) {
  const wording = { t: await translatorFor(language), locale: `${language}-US`, isDiscreet };
  const plan = planReminders(items, { now: NOW, phoneZone: 'America/New_York', places });
  return plan.map((reminder) => notificationFor(reminder, wording));
}

describe.each(['en', 'es'])('in %s', (language) => {
  const anyPlan = (check) =>
    fc.assert(fc.asyncProperty(anyItem, fc.boolean(), fc.constantFrom(2, 62), check), { numRuns: 100 });

  it('every kind has its words, with no name or place', () =>
    anyPlan(async (item, inDoubt, places) => {
      const all = await notifications([{ ...item, inDoubt, place: 'Varick St' }], { language, places });
      expect(JSON.stringify(all)).not.toMatch(/Rosa|Varick|Federal|reminders\./i);
    }));

  it('discreet wording says nothing of what the date is', () =>
    anyPlan(async (item, inDoubt, places) => {
      for (const { title, body } of await notifications([{ ...item, inDoubt }], {
        language,
        places,
        isDiscreet: true,
      })) {
        expect(title).toMatch(/^(Appointment|Reminder|Cita|Recordatorio)$/);
        expect(body).not.toMatch(/court|corte|hearing|audiencia|as[iy]l|\bICE\b|USCIS|apel|appeal|notice|reminders\./i);
      }
    }));
});

it("the last day's reminders are time-sensitive, and each is true until the hearing starts", async () => {
  const all = (await notifications([anItem()])).filter(({ ownerId }) => ownerId);
  const start = Date.parse('2031-06-17T08:30-04:00');
  expect(all.map(({ title, isTimeSensitive, trueUntil }) => [title, isTimeSensitive, trueUntil])).toEqual([
    ['You have a court hearing', false, start],
    ['You have a court hearing', true, start],
    ['Get ready for your hearing', true, start],
    ['You have a court hearing', true, start],
    ['How did your hearing go?', false, undefined],
  ]);
});

it('a deadline is true until its day ends, and says that the papers must have arrived', async () => {
  const [reminder] = await notifications([
    anItem({ kind: 'appeal', time: null, zone: null, reminderOffsets: days(0) }),
  ]);
  expect(reminder).toMatchObject({ isTimeSensitive: true, trueUntil: Date.parse('2031-06-18T00:00-04:00') });
  expect(reminder.body).toMatch(/^Tuesday, June 17, 2031, says the court’s website. The Board must receive/);
});

it.each([
  [false, /\nAlso, Deadline to appeal: Tuesday, June 17, 2031\n.*check-in.*\nAnd 2 more dates: open the app.$/],
  [true, /details.\nAlso, Tuesday, June 17, 2031\nAnd 2 more dates: open the app.$/],
])('a reminder names the dates that it carries; discreet: %s', async (isDiscreet, expected) => {
  const [reminder] = planReminders([anItem()], { now: NOW, phoneZone: 'America/New_York' });
  const also = ['appeal', 'checkIn', 'checkIn', 'filing', 'other'].map((kind) => anItem({ kind, time: null }));
  const wording = { t: await translatorFor('en'), locale: 'en-US', isDiscreet };
  expect(notificationFor({ ...reminder, also }, wording).body).toMatch(expected);
});

it('a discreet reminder gives no day for an estimate that it carries', async () => {
  const [reminder] = planReminders([anItem()], { now: NOW, phoneZone: 'America/New_York' });
  const also = [anItem({ kind: 'clock150', source: 'estimate', time: null })];
  const wording = { t: await translatorFor('en'), locale: 'en-US', isDiscreet: true };
  expect(notificationFor({ ...reminder, also }, wording).body).toMatch(/details.\nAnd 1 more date: open the app.$/);
});
