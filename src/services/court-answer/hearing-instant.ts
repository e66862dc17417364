import { DateTime } from 'luxon';
import type { Hearing, SavedHearing } from '@/interfaces/hearing';
import { agree } from '@/services/court-cases/coming-hearings';

/** Works out `at` from the court's day, time and zone. The phone's zone never stands in for the court's. */
export function withInstant<Parts extends Pick<Hearing, 'day' | 'time' | 'zone'>>(
  parts: Parts,
): Parts & Pick<Hearing, 'at'> {
  const { day, time, zone } = parts;
  return { ...parts, at: time && zone ? DateTime.fromISO(`${day}T${time}`, { zone }).toJSDate().toISOString() : null };
}

/** When one source gives a hearing's time and another only its zone, the two make an instant. */
export function withSharedZones(hearings: SavedHearing[]): SavedHearing[] {
  return hearings.map((hearing) => {
    const lender = hearings.find((other) => other.zone && !other.time && agree(other, hearing));
    return lender && hearing.time && !hearing.zone ? withInstant({ ...hearing, zone: lender.zone }) : hearing;
  });
}
