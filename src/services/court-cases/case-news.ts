import type { ChangedField, HearingChange } from '@/interfaces/court-case';
import type { SavedHearing } from '@/interfaces/hearing';
import { isEarlier, isSameText } from './coming-hearings';

type Change = Pick<HearingChange, 'field' | 'oldValue' | 'newValue' | 'earlier'>;

/** One for each field: from what the person last saw to what the court says now. */
function netChanges(unseen: Change[]): Change[] {
  const byField = new Map<ChangedField, Change>();
  for (const change of unseen) {
    const later = byField.get(change.field);
    byField.set(change.field, later ? { ...later, oldValue: change.oldValue } : change);
  }
  return [...byField.values()].filter(({ oldValue, newValue }) => !isSameText(oldValue, newValue));
}

/** The unseen changes, newest first, as one piece of news about the coming hearings. */
export function describeNews(unseen: Change[], coming: SavedHearing[]) {
  const changes = netChanges(unseen);
  const before = (wanted: ChangedField) => changes.find(({ field }) => field === wanted)?.oldValue;
  // A date that the court only stopped listing has not moved: the person must still go.
  const courtDay = unseen.find(({ field, newValue }) => field === 'date' && newValue)?.newValue;
  const current =
    coming.find(({ source }) => source === 'listed') ??
    coming.find(({ source, day }) => source === 'dropped' && day === courtDay);
  if (!current) return { changes, isEarlier: false };

  const seen = { day: before('date') ?? current.day, time: before('time') || null, at: null };
  const hasMoved = seen.day !== '' && (seen.day !== current.day || seen.time !== null);
  const flagged = unseen.filter(({ earlier }) => earlier);
  const beatsAnother = flagged.length > 0 && coming.some((other) => isEarlier(current, other));
  const isInEarlierZone = before('address') !== undefined && flagged.some(({ field }) => field === 'address');
  return {
    changes,
    isEarlier: beatsAnother || (hasMoved ? isEarlier(current, seen) : isInEarlierZone),
    was: hasMoved ? seen : undefined,
    /** Whether the person is still reminded of that date, so that it must not look cancelled. */
    wasStillStands: coming.some(({ day, time }) => day === seen.day && (seen.time ?? time) === time),
  };
}
