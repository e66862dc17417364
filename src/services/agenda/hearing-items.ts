import type { AgendaItem } from '@/interfaces/agenda';
import type { CourtCase } from '@/interfaces/court-case';
import { answerTime, comingHearings, needsChoice, whenKey } from '@/services/court-cases/coming-hearings';

export function hearingItems(courtCase: CourtCase, now: number): AgendaItem[] {
  const coming = comingHearings(courtCase, now);
  const inDoubt = needsChoice(courtCase, coming);
  return coming.map((hearing) => ({
    id: `${courtCase.id}/${hearing.source}/${whenKey(hearing)}`,
    kind: 'hearing',
    ownerId: courtCase.id,
    name: courtCase.label,
    day: hearing.day,
    time: hearing.time,
    zone: hearing.zone,
    at: hearing.at,
    place: hearing.address,
    source: hearing.source === 'notice' ? 'notice' : 'court',
    asOf: (hearing.source === 'listed' && answerTime(courtCase, now)) || null,
    inDoubt,
    isDone: false,
    reminderOffsets: courtCase.reminderOffsets,
    target: { type: 'court', caseId: courtCase.id },
    hearing,
  }));
}
