import type { AgendaItem, AgendaKind } from '@/interfaces/agenda';
import type { CourtCase } from '@/interfaces/court-case';
import type { SavedHearing } from '@/interfaces/hearing';
import { DAY, MINUTE } from '@/pipes/dates';
import { clockEstimates } from '@/services/court-cases/asylum-clock';
import { answerTime, comingHearings, formerHearings, whenKey } from '@/services/court-cases/coming-hearings';
import { doubtOf, isDecidedAt, isMediumInDoubt } from '@/services/court-cases/hearing-doubts';
import { standingSelfCheck } from '@/services/court-cases/self-check';

const DEADLINE_OFFSETS = [14, 7, 3, 1, 0].map((days) => (days * DAY) / MINUTE);
const ON_THE_DAY = [0];

function dayItem(courtCase: CourtCase, kind: AgendaKind, day: string, now: number): AgendaItem {
  return {
    id: `${courtCase.id}/${kind}/${day}`,
    kind,
    ownerId: courtCase.id,
    name: courtCase.label,
    day,
    time: null,
    zone: null,
    at: null,
    place: null,
    source: 'court',
    asOf: answerTime(courtCase, now) ?? null,
    inDoubt: false,
    isDone: false,
    reminderOffsets: DEADLINE_OFFSETS,
    target: { type: 'court', caseId: courtCase.id },
  };
}

function hearingItem(courtCase: CourtCase, hearing: SavedHearing, now: number): AgendaItem {
  const item = dayItem(courtCase, 'hearing', hearing.day, now);
  return {
    ...item,
    id: `${courtCase.id}/${hearing.source}/${whenKey(hearing)}`,
    time: hearing.time,
    zone: hearing.zone,
    at: hearing.at,
    place: hearing.address,
    source: hearing.source === 'notice' ? 'notice' : 'court',
    asOf: hearing.source === 'listed' ? item.asOf : null,
    reminderOffsets: courtCase.reminderOffsets,
    // Until the court confirms it, the person goes in person, and needs the address.
    hearing:
      hearing.medium === 'online' && isMediumInDoubt(courtCase, hearing) ? { ...hearing, medium: null } : hearing,
  };
}

/** A case's hearings, former ones too, and the court's deadlines. */
export function courtItems(courtCase: CourtCase, now: number): AgendaItem[] {
  const coming = comingHearings(courtCase, now);
  const said = standingSelfCheck(courtCase, now)?.said;
  const inDoubt = said === 'changed' || said === 'none' || doubtOf(courtCase, coming, now) !== undefined;
  return [
    ...formerHearings(courtCase, now).map((hearing) => ({ ...hearingItem(courtCase, hearing, now), isDone: true })),
    ...coming.map((hearing) => ({
      ...hearingItem(courtCase, hearing, now),
      inDoubt,
      isDone: isDecidedAt(courtCase, hearing, now),
    })),
    ...(courtCase.record?.deadlines ?? []).map(({ kind, day }) => dayItem(courtCase, kind, day, now)),
  ];
}

/** The asylum clock's days. */
export const estimateItems = (courtCase: CourtCase, now: number) =>
  clockEstimates(courtCase, now).map(({ milestone, day }): AgendaItem => ({
    ...dayItem(courtCase, `clock${milestone}`, day, now),
    source: 'estimate',
    reminderOffsets: ON_THE_DAY,
  }));
