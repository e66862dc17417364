import type { CourtRecord, FoundAnswer } from '@/interfaces/court-answer';
import type { ChangedField, CourtCase, Difference } from '@/interfaces/court-case';
import type { Hearing } from '@/interfaces/hearing';
import { foldText } from '@/interfaces/typed-text';
import { comingHearings } from './coming-hearings';

const DETAILS = ['time', 'judge', 'court', 'address', 'medium'] as const;

/** The court's own spelling varies in case, spaces and punctuation, and that is no news. */
export const isSameText = (a: string | null, b: string | null) => essence(a) === essence(b);
const essence = (text: string | null) => foldText(text ?? '').replace(/[^\p{L}\p{N}]/gu, '');

const outcomeOf = ({ outcome, findings }: CourtRecord) => findings.map(({ kind }) => kind).join() || outcome;

function isEarlier(next: Hearing, known: Hearing): boolean {
  if (next.at && known.at) return next.at < known.at;
  if (next.day !== known.day) return next.day < known.day;
  return next.time !== null && known.time !== null && next.time < known.time;
}

/** What differs between the court's last answer and this one. The first answer differs from nothing. */
export function compareAnswers(courtCase: CourtCase, answer: FoundAnswer, now: number): Difference[] {
  if (!courtCase.record) return [];
  const listed = courtCase.hearings.find(({ source }) => source === 'listed');
  const next = answer.hearing;
  // A hearing that comes back may come with another judge or place.
  const last = listed ?? courtCase.hearings.findLast(({ source, day }) => source === 'dropped' && day === next?.day);
  const [expected] = comingHearings(courtCase, now);
  const earlier = next !== undefined && [listed, expected].some((known) => known && isEarlier(next, known));

  const pairs: [ChangedField, string | null, string | null][] = [
    ['date', listed?.day ?? null, next?.day ?? null],
    ...(last && next
      ? DETAILS.map((field): [ChangedField, string | null, string | null] => [field, last[field], next[field]])
      : []),
    ['outcome', outcomeOf(courtCase.record), outcomeOf(answer)],
  ];
  const differences = pairs.filter(([, before, after]) => !isSameText(before, after));
  // A later day at an earlier hour is not "earlier", so only the first of these can say so.
  const telling = differences.find(([field]) => field === 'date' || field === 'time' || field === 'address')?.[0];
  return differences.map(([field, before, after]) => ({
    field,
    oldValue: before ?? '',
    newValue: after ?? '',
    earlier: earlier && field === telling,
  }));
}
