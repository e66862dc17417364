import fc from 'fast-check';
import ICAL from 'ical.js';
import { beforeEach, expect, it } from 'vitest';
import { DAY } from '@/pipes/dates';
import { ownItem } from '@/services/agenda/own-items';
import { anItem, anyItem } from '@/services/agenda/testing/items';
import { NOW } from '@/services/court-cases/testing/cases';
import { translatorFor } from '@/services/language/language';
import { aDate } from '@/services/own-dates/testing/dates';
import { dateFile } from './date-file';
import { dateText, withoutANumbers } from './date-text';

let words;
beforeEach(async () => void (words = { t: await translatorFor('en'), locale: 'en-US', phoneZone: 'America/New_York' }));

const text = (item) => dateText(item, words, NOW);
const file = (item) => new TextDecoder().decode(dateFile(item, words, NOW).bytes);
const eventsIn = (item) => new ICAL.Component(ICAL.parse(file(item))).getAllSubcomponents('vevent');

it('says when, where, and how old a hearing is', () => {
  expect(text(anItem({ asOf: '2031-03-02T01:00:00Z' }))).toMatch(
    /^Court hearing: Rosa\nWhen: Tuesday, June 17, 2031, 8:30\sAM, Eastern time\nWhere: 26 Federal Plz.*\n\n.*website on March 1, 2031.\nSent on March 3, 2031/,
  );
});

it.each([
  [{ inDoubt: true }, 'IN DOUBT'],
  [{ source: 'notice' }, 'has not confirmed it'],
  [{ hearing: { source: 'dropped' } }, 'no longer does'],
  [{ hearing: { medium: 'online', link: 'https://eoir.webex.com/meet/x' } }, /https:\/\/eoir.webex.com\/meet\/x\n\n/],
  [{ kind: 'appeal' }, 'must RECEIVE'],
  [{ kind: 'clock150', asOf: '2031-03-01T15:00:00Z' }, /roughly.*An estimate/s],
])('says what is particular to %j', (parts, said) => expect(text(anItem(parts))).toMatch(said));

it('holds no note, nor an A-Number that was typed before its case was saved', () => {
  const date = aDate({ name: 'Luis 87654329', place: 'Window 8765-4329', note: 'Quiroga' });
  const item = withoutANumbers(ownItem(date), ['087654329']);
  expect(text(item) + file(item).replaceAll('\r\n ', '')).not.toMatch(/4329|Quiroga/);
});

it('another reader finds one event at the right time, with typed text as it was typed', () => {
  const pieces = ['\nEND:VEVENT\nBEGIN:VEVENT\n', ';', ',', '\\', '\\n', '"', ':', 'ñ', '😀', '{day}', 'a long street'];
  const anyText = fc.array(fc.constantFrom(...pieces), { maxLength: 20 }).map((parts) => `x${parts.join('')}x`);
  fc.assert(
    fc.property(anyItem, anyText, anyText, (base, name, place) => {
      const item = { ...base, name, place };
      const events = eventsIn(item);
      const { summary, location, description, startDate, endDate } = new ICAL.Event(events[0]);
      expect(events).toHaveLength(1);
      expect([summary.endsWith(name), location, description]).toEqual([true, place, text(item)]);
      if (item.at) expect(startDate.toJSDate().toISOString()).toBe(item.at);
      else expect([`${startDate}`, Date.parse(`${endDate}`)]).toEqual([item.day, Date.parse(item.day) + DAY]);
    }),
  );
});

it('has alarms before the date', () => {
  const alarms = eventsIn(anItem())[0].getAllSubcomponents('valarm');
  expect(alarms.map((alarm) => alarm.getFirstPropertyValue('trigger').toSeconds() / 3600)).toEqual([-168, -24, -2]);
});
