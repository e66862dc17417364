import { DEFAULT_OFFSETS } from '@/interfaces/reminder';
import { readPreference, writePreference } from '@/services/storage/preferences';

const KEY = 'reminderOffsets';

/** The reminders that a new case starts with. */
export const readDefaultOffsets = async () => (await readPreference<number[]>(KEY)) ?? DEFAULT_OFFSETS;

export const writeDefaultOffsets = (offsets: number[]) => writePreference(KEY, offsets);
