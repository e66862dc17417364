import { isFound, type CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase, Difference } from '@/interfaces/court-case';
import type { Hearing, SavedHearing } from '@/interfaces/hearing';
import { agree, mutedHearing, whenKey } from './coming-hearings';
import { compareAnswers, isSameText } from './compare-answers';
import { withInstant, withSharedZones } from '@/services/court-answer/hearing-instant';

/** A zone that the person chose holds for as long as the address does. */
function withKnownZone(hearing: Hearing, saved: SavedHearing[]): Hearing {
  const zone =
    hearing.zone ??
    saved.find(({ source, address }) => source !== 'notice' && isSameText(address, hearing.address))?.zone;
  return withInstant({ ...hearing, zone: zone ?? null });
}

function hearingsAfter(courtCase: CourtCase, next: Hearing | undefined, now: number): SavedHearing[] {
  const saved = courtCase.hearings;
  const listed = saved.find(({ source }) => source === 'listed');
  const others = saved.filter((hearing) => hearing !== listed);
  if (!next)
    return listed && listed !== mutedHearing(courtCase, now)
      ? [...others, { ...listed, source: 'dropped', choice: undefined }]
      : others;

  const isUnchanged = listed && whenKey(listed) === whenKey(next) && agree(listed, next);
  const stillApart = others.filter((hearing) => hearing.source === 'notice' || !agree(hearing, next));
  return [{ ...next, source: 'listed', choice: isUnchanged ? listed.choice : undefined }, ...stillApart];
}

/** The case after an answer from the court. Nothing but a readable record touches its hearings. */
export function applyAnswer(
  courtCase: CourtCase,
  answer: CourtAnswer,
  now: number,
): { courtCase: CourtCase; differences: Difference[] } {
  const at = new Date(now).toISOString();
  if (!isFound(answer))
    return { courtCase: { ...courtCase, failure: { outcome: answer.outcome, at } }, differences: [] };

  const { hearing: given, name, ...record } = answer;
  const hearing = given && withKnownZone(given, courtCase.hearings);
  return {
    courtCase: {
      ...courtCase,
      hearings: withSharedZones(hearingsAfter(courtCase, hearing, now)),
      record: { ...record, confirmedAt: at },
      failure: null,
      nameToConfirm: courtCase.record ? courtCase.nameToConfirm : (name ?? null),
    },
    differences: compareAnswers(courtCase, { ...answer, hearing }, now),
  };
}
