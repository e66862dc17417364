import type { CourtCase } from '@/interfaces/court-case';
import type { CourtZone, Hearing, HearingResult, SavedHearing } from '@/interfaces/hearing';
import { phoneDigits, tidy } from '@/interfaces/typed-text';
import { withInstant } from '@/services/court-answer/hearing-instant';
import { withSharedZones } from './shared-zones';
import { useFamily } from '@/services/family/family';
import { hearingPhase } from '@/services/family/hearing-phase';
import { useClock } from '@/services/platform/clock';
import { agree, isOver } from './coming-hearings';
import type { NoticeForm } from './court-forms';
import { afterTyping } from './self-check';

// What the person tells the app about a case's hearings.

/** For a decision about which dates count. A restored copy gives way to it. */
function withHearings(courtCase: CourtCase, hearings: SavedHearing[]): CourtCase {
  return {
    ...courtCase,
    hearings: withSharedZones(hearings),
    hearingsEditedAt: new Date(useClock().tick()).toISOString(),
  };
}

const changeHearings = (id: string, change: (hearings: SavedHearing[]) => SavedHearing[]) =>
  useFamily().updateCase(id, (courtCase) => withHearings(courtCase, change(courtCase.hearings)));

/** An earlier choice was made about other dates, so the court's hearing counts again. */
const unmuted = (hearings: SavedHearing[]) =>
  hearings.map((hearing) => (hearing.choice === 'muted' ? { ...hearing, choice: undefined } : hearing));

/** Saves the hearing from the paper notice, in place of one typed before. It ends any that has begun. */
export function saveNoticeHearing(id: string, form: NoticeForm): Promise<void> {
  const hearing = withInstant({
    day: form.day,
    time: form.time.slice(0, 5) || null,
    zone: form.zone || null,
    type: null,
    medium: form.medium,
    link: null,
    judge: tidy(form.judge) || null,
    court: null,
    address: tidy(form.address) || null,
    phone: phoneDigits(form.phone),
  });
  const now = useClock().tick();
  const isEnded = (old: SavedHearing) =>
    old.day < hearing.day && (isOver(old, now) || hearingPhase(old, now) === 'started');
  return useFamily().updateCase(id, (courtCase) => {
    const before = unmuted(courtCase.hearings).map((old): SavedHearing =>
      isEnded(old) ? { ...old, went: old.went ?? 'newDate' } : old,
    );
    return {
      ...withHearings(courtCase, [
        ...before.filter(({ source }) => source !== 'notice'),
        { ...hearing, source: 'notice' },
      ]),
      held: [...(courtCase.held ?? []), ...before.filter((old) => old.source === 'notice' && isEnded(old))],
      selfCheck: afterTyping(courtCase.selfCheck, now),
    };
  });
}

/** The answer to "How did it go?", for all who were at that hearing. */
export function sayHowItWent(ids: string[], held: Hearing, went: HearingResult): Promise<void> {
  const answered = (courtCase: CourtCase) => ({
    ...courtCase,
    hearings: courtCase.hearings.map((hearing) => (agree(hearing, held) ? { ...hearing, went } : hearing)),
  });
  return useFamily().change(({ cases }) => ({
    cases: cases.map((one) => (ids.includes(one.id) ? answered(one) : one)),
  }));
}

export function removeNoticeHearing(id: string): Promise<void> {
  return changeHearings(id, (hearings) => unmuted(hearings).filter(({ source }) => source !== 'notice'));
}

/** Settles a disagreement. The court's own date is muted, not removed, so that a change in it is still noticed. */
export function keepOnly(id: string, chosen: Hearing): Promise<void> {
  return changeHearings(id, (hearings) =>
    hearings.flatMap((hearing): SavedHearing[] => {
      if (agree(hearing, chosen)) return [{ ...hearing, choice: hearing.source === 'listed' ? undefined : 'kept' }];
      if (isOver(hearing, useClock().tick())) return [hearing];
      return hearing.source === 'listed' ? [{ ...hearing, choice: 'muted' }] : [];
    }),
  );
}

/** Removes a hearing that the court does not list. */
export function discardHearing(id: string, discarded: Hearing): Promise<void> {
  return changeHearings(id, (hearings) =>
    unmuted(hearings).filter((hearing) => hearing.source === 'listed' || !agree(hearing, discarded)),
  );
}

export const unmuteHearing = (id: string) => changeHearings(id, unmuted);

export function setZone(id: string, chosen: Hearing, zone: CourtZone | null): Promise<void> {
  return useFamily().updateCase(id, ({ hearings }) => ({
    hearings: withSharedZones(
      hearings.map((hearing) => (agree(hearing, chosen) ? withInstant({ ...hearing, zone }) : hearing)),
    ),
  }));
}
