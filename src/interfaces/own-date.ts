import * as v from 'valibot';
import { zoneSchema } from './hearing';
import { daySchema, instantSchema, timeSchema } from './time';

export const OWN_DATE_KINDS = [
  'checkIn',
  'fingerprints',
  'interview',
  'filing',
  'uscisAnswer',
  'asylumFee',
  'permitExpiry',
  'lawyer',
  'other',
] as const;
export type OwnDateKind = (typeof OWN_DATE_KINDS)[number];

/** A date that the person typed, other than a hearing. */
export const ownDateSchema = v.object({
  id: v.string(),
  kind: v.picklist(OWN_DATE_KINDS),
  /** Whose it is. A date of a court case goes by that case's name instead, for as long as the case is there. */
  name: v.string(),
  courtCaseId: v.nullable(v.string()),
  uscisCaseId: v.nullable(v.string()),
  day: daySchema,
  time: v.nullable(timeSchema),
  zone: v.nullable(zoneSchema),
  /** Once both the time and the zone are known. Stored, so that the first screen need not work it out. */
  at: v.optional(instantSchema),
  place: v.nullable(v.string()),
  note: v.nullable(v.string()),
  doneAt: v.nullable(instantSchema),
  updatedAt: instantSchema,
  /** When the day was typed, if the date has been edited since. */
  daySavedAt: v.optional(instantSchema),
});
export type OwnDate = v.InferOutput<typeof ownDateSchema>;
