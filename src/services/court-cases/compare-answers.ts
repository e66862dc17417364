import type { CourtRecord, FoundAnswer } from '@/interfaces/court-answer';
import type { ChangedField, CourtCase, Difference } from '@/interfaces/court-case';
import type { Hearing } from '@/interfaces/hearing';
import { comingHearings, isEarlier, isSameText } from './coming-hearings';

type Pair = [field: ChangedField, before: string | null | undefined, after: string | null | undefined];

const DETAILS = ['time', 'type', 'judge', 'court', 'address', 'medium'] as const;

/** With its day, since a second removal order is news. */
const outcomeOf = ({ outcome, findings }: CourtRecord) =>
  findings.map(({ kind, day }) => (day ? `${kind}:${day}` : kind)).join() || outcome;

function clockOf({ asylumClock }: CourtRecord): string | null {
  const running = asylumClock?.running ?? null;
  return running === null ? null : running ? 'running' : 'stopped';
}

function recordPairs(before: CourtRecord, after: CourtRecord): Pair[] {
  const due = ({ deadlines }: CourtRecord, paper: string) => deadlines.find(({ kind }) => kind === paper)?.day;
  const [clockWas, clockIs] = [clockOf(before), clockOf(after)];
  const stopsOrResumes = clockWas === 'running' || (clockWas === 'stopped' && clockIs === 'running');
  return [
    ['outcome', outcomeOf(before), outcomeOf(after)],
    ['appeal', due(before, 'appeal'), due(after, 'appeal')],
    ['brief', due(before, 'brief'), due(after, 'brief')],
    ...(stopsOrResumes ? [['clock', clockWas, clockIs] satisfies Pair] : []),
  ];
}

function hearingPairs({ hearings, record }: CourtCase, next: Hearing | undefined, overtaken?: Hearing): Pair[] {
  const listed = hearings.find(({ source }) => source === 'listed');
  if (!listed && overtaken && next) {
    return [
      ['date', overtaken.day, next.day],
      ['time', overtaken.time, overtaken.time && next.time],
    ];
  }
  if (!record) return [];
  // A hearing that comes back may come with another judge or place.
  const last = listed ?? hearings.findLast(({ source, day }) => source === 'dropped' && day === next?.day);
  const details = last && next ? DETAILS.map((field): Pair => [field, last[field], next[field]]) : [];
  return [['date', listed?.day, next?.day], ...details];
}

/** What differs between the court's last answer and this one. A first answer is news only if it beats a typed date. */
export function compareAnswers(courtCase: CourtCase, answer: FoundAnswer, now: number): Difference[] {
  const next = answer.hearing;
  const listed = courtCase.hearings.find(({ source }) => source === 'listed');
  const overtaken = [listed, comingHearings(courtCase, now)[0]].find(
    (known) => known && next && isEarlier(next, known),
  );

  const differences = [
    ...hearingPairs(courtCase, next, overtaken),
    ...(courtCase.record ? recordPairs(courtCase.record, answer) : []),
  ].filter(([, before, after]) => !isSameText(before, after));
  // A later day at an earlier hour is not "earlier", so only the first of these can say so.
  const telling = differences.find(([field]) => field === 'date' || field === 'time' || field === 'address')?.[0];
  return differences.map(([field, before, after]) => ({
    field,
    oldValue: before ?? '',
    newValue: after ?? '',
    earlier: overtaken !== undefined && field === telling,
  }));
}
