import { phoneDigits, tidy } from '@/interfaces/typed-text';
import type { NoticeForm } from './court-forms';
import type { CourtZone, Hearing, SavedHearing } from '@/interfaces/hearing';
import { useClock } from '@/services/platform/clock';
import { useFamily } from '@/services/family/family';
import { agree } from './coming-hearings';
import { afterTyping } from './self-check';
import { withInstant, withSharedZones } from '@/services/court-answer/hearing-instant';
import { isPast } from '@/services/family/hearing-phase';

// What the person tells the app about a case's hearings.

const changeHearings = (id: string, change: (hearings: SavedHearing[]) => SavedHearing[]) =>
  useFamily().updateCase(id, ({ hearings }) => ({ hearings: withSharedZones(change(hearings)) }));

/** An earlier choice was made about other dates, so the court's hearing counts again. */
const unmuted = (hearings: SavedHearing[]) =>
  hearings.map((hearing) => (hearing.choice === 'muted' ? { ...hearing, choice: undefined } : hearing));

/** Saves the hearing from the paper notice, in place of one typed before. */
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
  return useFamily().updateCase(id, ({ hearings, selfCheck }) => ({
    hearings: withSharedZones([
      ...unmuted(hearings).filter(({ source }) => source !== 'notice'),
      { ...hearing, source: 'notice' },
    ]),
    selfCheck: afterTyping(selfCheck, useClock().tick()),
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
      if (hearing.source === 'listed') return [{ ...hearing, choice: 'muted' }];
      return isPast(hearing, useClock().tick()) ? [hearing] : [];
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
  return changeHearings(id, (hearings) =>
    hearings.map((hearing) => (agree(hearing, chosen) ? withInstant({ ...hearing, zone }) : hearing)),
  );
}
