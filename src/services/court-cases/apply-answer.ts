import { isFound, type CourtAnswer } from '@/interfaces/court-answer';
import type { CourtCase, Difference } from '@/interfaces/court-case';
import type { Hearing, SavedHearing } from '@/interfaces/hearing';
import { hearingPhase, isPast } from '@/services/family/hearing-phase';
import { agree, isSameText, mutedHearing, slotOf, whenKey } from './coming-hearings';
import { compareAnswers } from './compare-answers';
import { withInstant } from '@/services/court-answer/hearing-instant';
import { withSharedZones } from './shared-zones';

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
  const { choice, went } = isUnchanged ? listed : {};
  return [{ ...next, source: 'listed', choice, went }, ...stillApart];
}

/** Keeps what is still of use about the hearing that the next one replaces: that it was held, or whom it leaves. */
function withoutReplaced(courtCase: CourtCase, next: Hearing | undefined, now: number): CourtCase {
  const { hearings, held = [], leftSlots = [] } = courtCase;
  const replaced = hearings.filter(({ source }) => source === 'listed').find((old) => next && !agree(old, next));
  if (!next || !replaced) return courtCase;
  if (hearingPhase(replaced, now) !== 'coming' && replaced.day < next.day) {
    const over = hearings.filter((hearing) => agree(hearing, replaced));
    return {
      ...courtCase,
      hearings: hearings.filter((hearing) => !over.includes(hearing)),
      held: [...held, ...over.map((hearing): SavedHearing => ({ ...hearing, went: hearing.went ?? 'newDate' }))],
    };
  }
  const slots = [...new Set([...leftSlots, slotOf(replaced)])].filter((slot) => slot !== null);
  return { ...courtCase, leftSlots: slots.filter((slot) => !isPast({ day: slot.slice(0, 10) }, now)) };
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
  const kept = withoutReplaced(courtCase, hearing, now);
  return {
    courtCase: {
      ...kept,
      hearings: withSharedZones(hearingsAfter(kept, hearing, now)),
      record: { ...record, confirmedAt: at },
      failure: null,
      hasMovedRelative: undefined,
      nameToConfirm: courtCase.record ? courtCase.nameToConfirm : (name ?? null),
    },
    differences: compareAnswers(courtCase, { ...answer, hearing }, now),
  };
}
