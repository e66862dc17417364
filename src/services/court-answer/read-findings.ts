import type { Finding, FindingKind } from '@/interfaces/court-answer';
import type { CourtReply } from '@/interfaces/court-reply';
import { readCode, readDay, readText } from './court-text';

/** Each kind with its codes, separated by spaces. */
type Codes = Partial<Record<FindingKind, string>>;

// These letters mean other things in cases that are not removal cases.
const REMOVAL_DECISIONS: Codes = {
  removalOrdered: 'X',
  voluntaryDeparture: 'V',
  granted: 'R Q',
  protection: 'E Z G H',
  terminated: 'T I',
  dismissed: 'U',
  closed: 'O',
  moved: 'C',
};
const OTHER_COMPLETIONS: Codes = { closed: 'A H K M O X Y', moved: 'C T' };
const BOARD_DECISIONS: Codes = { appealDismissed: 'DIS SAF SUD', appealRemanded: 'REM', appealSustained: 'SUS' };
const MOTION_DECISIONS: Codes = { motionGranted: 'G', motionDenied: 'D' };

function kindOf(codes: Codes, raw: string | null | undefined): FindingKind | undefined {
  return (Object.keys(codes) as FindingKind[]).find((kind) => codes[kind]?.split(' ').includes(readCode(raw)));
}

function decision({ Proceeding }: CourtReply): Finding | undefined {
  if (!readText(Proceeding.CompDate)) return undefined;
  const kind = readText(Proceeding.DecisionCode)
    ? kindOf(readCode(Proceeding.CaseType) === 'RMV' ? REMOVAL_DECISIONS : {}, Proceeding.DecisionCode)
    : kindOf(OTHER_COMPLETIONS, Proceeding.OtherComp);
  return { kind: kind ?? 'unknownDecision', day: readDay(Proceeding.CompDate) };
}

function appeal({ Data, Appeal }: CourtReply): Finding | undefined {
  const isDecided = readText(Appeal?.BIADecision) ?? readText(Appeal?.BIADecisionDate);
  if (isDecided && !Data.PendingAtBIA) {
    return {
      kind: kindOf(BOARD_DECISIONS, Appeal?.BIADecision) ?? 'appealEnded',
      day: readDay(Appeal?.BIADecisionDate),
    };
  }
  const isFiled = Data.PendingAtBIA || Data.AppealFiled || readText(Appeal?.FiledDate);
  return isFiled ? { kind: 'appealPending', day: readDay(Appeal?.FiledDate) } : undefined;
}

// The flags stay up for years after a ruling, so a motion is pending only while it has no ruling's date.
function motion({ Data, Reopen, MTR }: CourtReply): Finding | undefined {
  if (Data.ReopenExists && !readText(Reopen?.CompDate))
    return { kind: 'motionPending', day: readDay(Reopen?.MotionReceivedDate) };
  if (Data.MTR_BIA_Appeal && !readText(MTR?.MTRDecisionDate))
    return { kind: 'motionPending', day: readDay(MTR?.MTRAppealFiledDate) };
  const byJudge = readDay(Reopen?.CompDate);
  const byBoard = readDay(MTR?.MTRDecisionDate);
  if (byBoard && byBoard > (byJudge ?? '')) return { kind: 'motionDecided', day: byBoard };
  return byJudge ? { kind: kindOf(MOTION_DECISIONS, Reopen?.Decision) ?? 'motionDecided', day: byJudge } : undefined;
}

const isPending = ({ kind }: Finding) => kind.endsWith('Pending');

/** The judge's decision, and the appeal and motion that bear on it: what is pending first, then the latest. */
export function readFindings(reply: CourtReply): Finding[] {
  const decided = decision(reply);
  const stillMatters = (finding: Finding) =>
    isPending(finding) || (decided && (finding.day ?? '9') >= (decided.day ?? ''));
  const later = [appeal(reply), motion(reply)]
    .filter((finding) => finding !== undefined)
    .filter(stillMatters)
    .sort((a, b) => Number(isPending(b)) - Number(isPending(a)) || (b.day ?? '').localeCompare(a.day ?? ''));
  return decided ? [...later, decided] : later;
}
