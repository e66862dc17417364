import type { CheckResult } from '@/interfaces/check-round';
import { DAY, dayIn } from '@/pipes/dates';
import { withInstant } from '@/services/court-answer/hearing-instant';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { recordAnswer } from './record-answer';

// For the stores' reviewers, who have no A-Number. The court is asked nothing about it.

const ZONE = 'America/New_York';
const DAYS_AHEAD = 42;

/** Gives a case that was just saved its invented hearing. Its place says so too, wherever the date is shown or sent. */
export async function makeExample(id: string): Promise<void> {
  const courtCase = useFamily().findCase(id);
  if (!courtCase) return;
  const hearing = withInstant({
    day: dayIn(ZONE, useClock().tick() + DAYS_AHEAD * DAY),
    time: '09:00',
    zone: ZONE,
    type: 'master',
    medium: 'inPerson',
    link: null,
    judge: 'Example, Pat',
    court: null,
    address: t('courtCheck.example.place'),
    phone: null,
  } as const);
  const record = { findings: [], deadlines: [], asylumClock: null, phone: null };
  await recordAnswer(courtCase, { outcome: 'hearing', hearing, ...record });
}

export async function refreshExample(id: string): Promise<CheckResult> {
  const confirmedAt = new Date(useClock().tick()).toISOString();
  await useFamily().updateCase(id, ({ record }) => ({ record: record && { ...record, confirmedAt } }));
  return 'unchanged';
}
