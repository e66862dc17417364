import { DateTime } from 'luxon';
import { amended, dayFromToday, JUDGES, midnight, noHearingAnswer, type CourtAnswer, type Sections } from './answers';

const DAYS_MOVED = 14;
const DAYS_TO_APPEAL = 30;
const DAYS_TO_BRIEF = 60;

interface Move {
  label: string;
  /** Gives nothing when the case is not at a stage where this can happen. */
  apply(answer: CourtAnswer, today: DateTime<true>): CourtAnswer | undefined;
}

type Stage = (answer: CourtAnswer) => unknown;
type Change = (answer: CourtAnswer, inDays: (days: number) => string) => Sections;

const move = (label: string, isAt: Stage, change: Change): Move => ({
  label,
  apply: (answer, today) =>
    isAt(answer)
      ? amended(
          answer,
          change(answer, (days) => midnight(dayFromToday(days, today))),
        )
      : undefined,
});

const hasHearing: Stage = ({ Schedule }) => Schedule.AdjDate;
const isOpen: Stage = ({ Proceeding }) => !Proceeding.CompDate;
const mayAppeal: Stage = ({ Proceeding, Data }) => Proceeding.DateAppealDue && !Data.AppealFiled;
const isOnAppeal: Stage = ({ Data }) => Data.PendingAtBIA;
const owesBrief: Stage = (answer) => isOnAppeal(answer) && !answer.Appeal.AlienBriefFiled;

const shifted = (date: string | null, days: number) =>
  DateTime.fromISO(date ?? '', { zone: 'utc' })
    .plus({ days })
    .toFormat("yyyy-MM-dd'T00:00:00'");

const movedBy =
  (days: number): Change =>
  ({ Schedule }, inDays) => {
    const date = shifted(Schedule.AdjDate, days);
    return date <= inDays(0) ? {} : { Data: { LatestHearingDate: date }, Schedule: { AdjDate: date } };
  };

const NO_HEARING = {
  Data: { LatestHearingDate: null, LatestHearingTime: null, LatestCalType: null },
  Schedule: noHearingAnswer().Schedule,
};

const decision = (label: string, DecisionCode: string) =>
  move(label, isOpen, (_, inDays) => ({
    Schedule: NO_HEARING.Schedule,
    Data: { ...NO_HEARING.Data, ClockStatus: 'X' },
    Proceeding: { DecisionCode, CompDate: inDays(0), DateAppealDue: inDays(DAYS_TO_APPEAL) },
  }));

const boardDecision = (label: string, BIADecision: string) =>
  move(label, isOnAppeal, (_, inDays) => ({
    Data: { PendingAtBIA: false },
    Appeal: { BIADecision, BIADecisionDate: inDays(0) },
  }));

/** What the control page can do to a case. */
export const CASE_MOVES = {
  earlier: move('Two weeks earlier', hasHearing, movedBy(-DAYS_MOVED)),
  later: move('Two weeks later', hasHearing, movedBy(DAYS_MOVED)),
  newJudge: move('New judge', hasHearing, ({ Schedule }) => {
    const judge = Schedule.IJ_Code === JUDGES.sample.code ? JUDGES.example : JUDGES.sample;
    return { Schedule: { IJ_Code: judge.code, IJ_Name: judge.name, IJ_WebExURLLink: judge.link } };
  }),
  online: move('Online', hasHearing, () => ({ Schedule: { HearingMedium: 'C' } })),
  inPerson: move('In person', hasHearing, () => ({ Schedule: { HearingMedium: 'P' } })),
  individual: move('Individual hearing', hasHearing, () => ({
    Data: { LatestCalType: 'I' },
    Schedule: { CalType: 'I', ScheduleType: 'II' },
  })),
  dropped: move('Drop it', hasHearing, () => NO_HEARING),
  clockStopped: move(
    'Stop the asylum clock',
    ({ Data }) => Data.ClockStatus === 'R',
    () => ({ Data: { ClockStatus: 'S' } }),
  ),
  removalOrdered: decision('Order removal', 'X'),
  voluntaryDeparture: decision('Grant voluntary departure', 'V'),
  protection: decision('Grant withholding', 'E'),
  granted: decision('Grant the application', 'R'),
  dismissed: decision('Dismiss the case', 'U'),
  appealDueEarlier: move('Appeal due three days earlier', mayAppeal, ({ Proceeding }) => ({
    Proceeding: { DateAppealDue: shifted(Proceeding.DateAppealDue, -3) },
  })),
  appealFiled: move('File the appeal', mayAppeal, (_, inDays) => ({
    Data: { AppealFiled: true, CaseAppealExists: true, PendingAtBIA: true },
    Appeal: {
      AppealType: 'Case Appeal',
      FiledDate: inDays(0),
      AlienBriefDue: inDays(DAYS_TO_BRIEF),
      DHSBriefDue: inDays(DAYS_TO_BRIEF),
    },
  })),
  briefDueLater: move('Brief due three weeks later', owesBrief, ({ Appeal }) => ({
    Appeal: { AlienBriefDue: shifted(Appeal.AlienBriefDue, 21) },
  })),
  briefFiled: move('File the brief', owesBrief, (_, inDays) => ({ Appeal: { AlienBriefFiled: inDays(0) } })),
  appealDismissed: boardDecision('Dismiss the appeal', 'DIS'),
  appealRemanded: boardDecision('Send it back to the judge', 'REM'),
} satisfies Record<string, Move>;

export type CaseMove = keyof typeof CASE_MOVES;
export const CASE_MOVE_NAMES = Object.keys(CASE_MOVES) as CaseMove[];
