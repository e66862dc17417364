import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { deleteCase, setReminderOffsets } from '@/services/court-cases/case-editing';
import { aCase, aHearing, found, NOW } from '@/services/court-cases/testing/cases';
import { useFamily } from '@/services/family/family';
import { useDiscreetWording } from '@/services/settings/discreet-wording';
import { phoneWith, TestPhone } from '@/services/startup/testing/test-phone';
import { useCalendar } from './calendar';
import { calendarState, eventsOf } from './calendar-state';
import { usePhoneCalendar } from './phone-calendar';

const rosa = aCase({ hearings: [aHearing()] });
const son = aCase({ id: 'son', label: 'Beto', aNumber: '076543218', hearings: [aHearing()] });

const move = (id, day) => useFamily().updateCase(id, () => ({ hearings: [aHearing({ day })] }));
const offer = (id) =>
  calendarState(id) === 'current' && useCalendar().hasOldChoices(id) ? 'differs' : calendarState(id);
const listed = (events) =>
  events.map(({ title, startDate }) => `${new Date(startDate).toISOString().slice(5, 10)} ${title}`).sort();

function giveCalendar(events = []) {
  Object.assign(usePhoneCalendar(), {
    requestAccess: async () => true,
    choose: async () => ({ id: '1', title: 'Personal' }),
    create: async (entry) => events[events.push({ ...entry, id: crypto.randomUUID() }) - 1].id,
    eventsAround: async (day) =>
      events.filter(({ startDate }) => Math.abs(startDate - Date.parse(day)) < 2 * 86_400_000),
    async remove(id) {
      const index = events.findIndex((event) => event.id === id);
      if (index < 0) throw new Error('Event not found.');
      events.splice(index, 1);
    },
  });
  return events;
}

async function inCalendar(...cases) {
  const phone = await phoneWith({ cases });
  const events = giveCalendar();
  expect(await useCalendar().sync('rosa')).toEqual({ kind: 'saved', calendar: 'Personal' });
  return { phone, events };
}

async function remove(id) {
  const events = eventsOf(id);
  await deleteCase(id);
  return useCalendar().handOver(events);
}

describe('relatives at one hearing', () => {
  it('share one event, whoever adds it and however often', async () => {
    const { events } = await inCalendar(rosa, { ...son, reminderOffsets: [60] });
    expect(offer('son')).toBe('current');
    await useCalendar().sync('son');
    expect(listed(events)).toEqual(['06-17 Immigration court: Beto, Rosa']);
    expect(events[0].alerts).toEqual([-10080, -1440, -120, -60]);
  });

  it('keep it for the others when one is moved', async () => {
    const { events } = await inCalendar(rosa, son);
    await move('rosa', '2031-08-05');
    expect([offer('rosa'), offer('son')]).toEqual(['outdated', 'differs']);
    await useCalendar().sync('rosa');
    expect(listed(events)).toEqual(['06-17 Immigration court: Beto', '08-05 Immigration court: Rosa']);
    expect([offer('rosa'), offer('son')]).toEqual(['current', 'current']);
  });

  it('each get their own when both are moved apart', async () => {
    const { events } = await inCalendar(rosa, son);
    await move('rosa', '2031-08-05');
    await move('son', '2031-04-08');
    await useCalendar().sync('rosa');
    expect(listed(events)).toEqual(['04-08 Immigration court: Beto', '08-05 Immigration court: Rosa']);
  });

  it('keep it until the last is deleted, also one who was added after it was made', async () => {
    const { events } = await inCalendar(rosa);
    await useFamily().change(({ cases }) => ({ cases: [...cases, son] }));
    expect(await remove('rosa')).toEqual([]);
    expect([offer('son'), events.length]).toEqual(['differs', 1]);
    await useCalendar().remove(await remove('son'));
    expect(events).toEqual([]);
  });

  it('are still warned of an old event when the one who added it is deleted', async () => {
    await inCalendar(rosa, son);
    await move('son', '2031-04-08');
    await deleteCase('rosa');
    expect(offer('son')).toBe('outdated');
  });
});

it('a new name or other reminders offer an update, and no reminders mean no alarms', async () => {
  const { events } = await inCalendar(rosa);
  await useFamily().updateCase('rosa', () => ({ label: 'Mamá' }));
  expect(offer('rosa')).toBe('differs');
  await useCalendar().sync('rosa');
  await setReminderOffsets('rosa', []);
  expect(offer('rosa')).toBe('differs');
  await useCalendar().sync('rosa');
  expect([offer('rosa'), events]).toMatchObject(['current', [{ title: 'Immigration court: Mamá', alerts: [] }]]);
});

it("an online hearing's place is its link, and never the street", async () => {
  const link = 'https://eoir.webex.com/meet/IJ.Example';
  const { events } = await inCalendar(aCase({ hearings: [aHearing({ medium: 'online', link })] }));
  expect(events[0].location).toBe(`Online: ${link}`);
  expect(JSON.stringify(events)).not.toMatch(/federal/i);
});

it("has the court's deadline for the whole day, and not the asylum clock's estimate", async () => {
  const parts = { deadlines: [{ kind: 'brief', day: '2031-04-01' }], asylumClock: { days: 100, running: true } };
  const record = { ...found(undefined, parts), confirmedAt: new Date(NOW).toISOString() };
  const { events } = await inCalendar(aCase({ record }));
  expect(events).toMatchObject([{ title: 'Deadline for your appeal brief: Rosa', isAllDay: true }]);
  expect(offer('rosa')).toBe('current');
});

it("discreet events say only that there is an appointment, and the person's own are left alone", async () => {
  const { events } = await inCalendar(rosa);
  const dentist = { id: 'own', title: 'Appointment', description: null, startDate: events[0].startDate };
  events.push(dentist);
  await useDiscreetWording().choose(true);
  expect(offer('rosa')).toBe('differs');
  await useCalendar().sync('rosa');
  await useCalendar().sync('rosa');
  expect(events).toMatchObject([dentist, { title: 'Appointment', alerts: [-10080, -1440, -120] }]);
  expect(JSON.stringify(events)).not.toMatch(/rosa|court|federal|judge|pat\b/i);
});

it('an event is past when its hearing is, and not out of date that night', async () => {
  const { phone } = await inCalendar(rosa);
  phone.setClock('2031-06-17T23:59-04:00');
  expect(calendarState('rosa')).toBe('current');
  phone.setClock('2031-06-18T00:01-04:00');
  expect(calendarState('rosa')).toBe('none');
});

it("version 1.0.0's events are still true, and an update makes one of two relatives' own", async () => {
  const read = (file) => readFileSync(`e2e/fixtures/phone-1.0.0-full/signed-in/${file}`);
  const phone = new TestPhone();
  phone.now = Date.parse('2027-01-07T15:00Z');
  phone.importFile('tracker1', read('tracker2.sqlite'));
  await phone.launch();
  const events = giveCalendar(JSON.parse(read('calendar.json')));
  const { id } = useFamily().cases.find(({ label }) => label === 'Nora');
  expect(offer(id)).toBe('differs');
  await useCalendar().sync(id);
  expect([offer(id), ...listed(events)]).toEqual(['current', '06-15 Immigration court: Nora, Rosa']);
});
