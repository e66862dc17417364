import { array, number } from 'valibot';
import { DEFAULT_OFFSETS } from '@/interfaces/reminder';
import { reportFault } from '@/services/platform/faults';
import { definePreference } from '@/services/storage/preferences';

const offsets = definePreference('reminderOffsets', array(number()));

/** The reminders that a new case starts with. */
export const readDefaultOffsets = async () => (await offsets.read().catch(reportFault)) ?? DEFAULT_OFFSETS;

export const writeDefaultOffsets = offsets.write;
