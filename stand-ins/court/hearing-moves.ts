import { DateTime } from 'luxon';
import { amended, JUDGES, noHearingAnswer, type CourtAnswer } from './answers';

const DAYS_MOVED = 14;

function movedBy(days: number, answer: CourtAnswer) {
  const moved = DateTime.fromISO(answer.Schedule.AdjDate ?? '', { zone: 'utc' }).plus({ days });
  if (moved < DateTime.utc()) return answer;
  const date = moved.toFormat("yyyy-MM-dd'T00:00:00'");
  return amended(answer, { Data: { LatestHearingDate: date }, Schedule: { AdjDate: date } });
}

/** What the control page can do to a hearing. */
export const HEARING_MOVES = {
  earlier: (answer) => movedBy(-DAYS_MOVED, answer),
  later: (answer) => movedBy(DAYS_MOVED, answer),
  newJudge(answer) {
    const judge = answer.Schedule.IJ_Code === JUDGES.sample.code ? JUDGES.example : JUDGES.sample;
    return amended(answer, { Schedule: { IJ_Code: judge.code, IJ_Name: judge.name, IJ_WebExURLLink: judge.link } });
  },
  online: (answer) => amended(answer, { Schedule: { HearingMedium: 'C' } }),
  inPerson: (answer) => amended(answer, { Schedule: { HearingMedium: 'P' } }),
  dropped: (answer) =>
    amended(answer, {
      Data: { LatestHearingDate: null, LatestHearingTime: null, LatestCalType: null },
      Schedule: noHearingAnswer().Schedule,
    }),
} satisfies Record<string, (answer: CourtAnswer) => CourtAnswer>;

export type HearingMove = keyof typeof HEARING_MOVES;
