import { expect, it } from 'vitest';
import { useAgenda } from '@/services/agenda/agenda';
import { aCase, aHearing } from '@/services/court-cases/testing/cases';
import { useFamily } from '@/services/family/family';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { calendarState, eventStamp } from './calendar-state';

it('an event is past when its hearing is, and not out of date that night', async () => {
  const phone = await phoneWith({ cases: [aCase({ hearings: [aHearing()] })] });
  const [item] = useAgenda().items;
  await useFamily().change(() => ({
    events: [
      {
        id: '1',
        eventId: '1',
        ownerIds: ['rosa'],
        title: 'Court',
        day: item.day,
        zone: item.zone,
        stamp: eventStamp(item),
      },
    ],
  }));
  phone.setClock('2031-06-17T23:59-04:00');
  expect(calendarState('rosa')).toBe('current');
  phone.setClock('2031-06-18T00:01-04:00');
  expect(calendarState('rosa')).toBe('none');
});
