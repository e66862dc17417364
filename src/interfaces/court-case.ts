import * as v from 'valibot';
import { courtRecordSchema, FAILED_OUTCOMES } from './court-answer';
import { savedHearingSchema } from './hearing';
import { instantSchema } from './time';

/** `changed` lasts until the new date has been typed, and then becomes `typed`. */
const selfCheckSchema = v.object({ at: instantSchema, said: v.picklist(['same', 'changed', 'typed', 'none']) });
export type SelfCheck = v.InferOutput<typeof selfCheckSchema>;

export const courtCaseSchema = v.object({
  id: v.string(),
  label: v.string(),
  aNumber: v.pipe(v.string(), v.digits(), v.length(9)),
  /** EOIR's code, which is not ISO's. */
  nationality: v.string(),
  createdAt: instantSchema,
  /** Minutes before a hearing. */
  reminderOffsets: v.array(v.number()),
  /** More than one when the court and the paper notice disagree. */
  hearings: v.array(savedHearingSchema),
  /** When the person last typed, kept or removed one. */
  hearingsEditedAt: v.optional(instantSchema),
  /** Hearings that had begun when the next one took their place. */
  held: v.optional(v.array(savedHearingSchema)),
  /** The slots of coming hearings that the court has moved this person out of, where relatives may remain. */
  leftSlots: v.optional(v.array(v.string())),
  /** Whether the court has moved a relative out of this case's hearing since this case was last checked. */
  hasMovedRelative: v.optional(v.boolean()),
  /** The court's last readable answer, and when it came. */
  record: v.nullable(v.object({ ...courtRecordSchema.entries, confirmedAt: instantSchema })),
  /** The last check, when it did not confirm anything. */
  failure: v.nullable(v.object({ outcome: v.picklist(FAILED_OUTCOMES), at: instantSchema })),
  /** The name in the court's first direct answer, until the person says that it is the right one. */
  nameToConfirm: v.nullable(v.string()),
  /** What the person found by the hotline or the court's site, until the court next gives the app a record. */
  selfCheck: v.optional(selfCheckSchema),
  /** The order whose last day to appeal the person does not want to be asked for. */
  unaskedOrder: v.optional(v.string()),
  /** The other nationality that found the case on the court's page, until the person takes or refuses it. */
  offeredNationality: v.optional(v.string()),
});
export type CourtCase = v.InferOutput<typeof courtCaseSchema>;
export type CaseIdentity = Pick<CourtCase, 'label' | 'aNumber' | 'nationality'>;

/** Nobody has this number, so a record under it can only be the invented one that the app offers for it. */
export const EXAMPLE_A_NUMBER = '000000000';
export const isExample = ({ aNumber, record }: CourtCase) => aNumber === EXAMPLE_A_NUMBER && record !== null;

const differenceSchema = v.object({
  field: v.picklist([
    'date',
    'time',
    'type',
    'judge',
    'court',
    'address',
    'medium',
    'outcome',
    'appeal',
    'brief',
    'clock',
  ]),
  /** Raw values, so that they can be shown in either language. Empty when there was none. */
  oldValue: v.string(),
  newValue: v.string(),
  /** Whether the person must now be in court sooner than they were told. */
  earlier: v.boolean(),
});
export type Difference = v.InferOutput<typeof differenceSchema>;
export type ChangedField = Difference['field'];

export const hearingChangeSchema = v.object({
  ...differenceSchema.entries,
  id: v.string(),
  courtCaseId: v.string(),
  detectedAt: instantSchema,
  seen: v.boolean(),
});
export type HearingChange = v.InferOutput<typeof hearingChangeSchema>;
