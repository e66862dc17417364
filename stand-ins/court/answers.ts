import { DateTime } from 'luxon';

/** Builders of the court's answers, in the shape of its GetCaseInfo call. Only the street addresses are real. */

export const COURTS = {
  newYork: {
    code: 'NYC',
    address: 'NEW YORK CITY, NEW YORK|26 FEDERAL PLZ, 12TH FL RM1237|NEW YORK, NY 10278',
    contact: '26 FEDERAL PLZ 12TH FL RM 1237|NEW YORK, NY 10278|2125550100',
  },
  seattle: {
    code: 'SEA',
    address: 'SEATTLE, WASHINGTON|915 2ND AVENUE, SUITE 613|SEATTLE, WA 98174',
    contact: '915 2ND AVENUE SUITE 613|SEATTLE, WA 98174|2065550100',
  },
  elPaso: {
    code: 'ELP',
    address: 'EL PASO, TEXAS|700 E. SAN ANTONIO AVENUE, SUITE 750|EL PASO, TX 79901',
    contact: '700 E. SAN ANTONIO AVENUE SUITE 750|EL PASO, TX 79901|9155550100',
  },
};

export const JUDGES = {
  example: { code: 'ZZA', name: 'Example, Pat', link: 'https://eoir.webex.com/meet/IJ.Example' },
  sample: { code: 'ZZB', name: 'Sample, Lee', link: 'https://eoir.webex.com/meet/IJ.Sample' },
};

/** Only the status of `captcha` has been seen on the real site, so a reader must go by the message. */
export const REFUSALS = {
  captcha: { status: 400, body: { message: 'Invalid Captcha Provided.' } },
  nationalityMissing: { status: 400, body: { message: 'Nationality Code must be provided' } },
  nationalityInvalid: { status: 400, body: { message: 'Invalid nationality code' } },
  notFound: { status: 404, body: { message: 'No case info found for A-Number' } },
  withheld: { status: 400, body: { message: 'Case information is unavailable' } },
  blockPage: {
    status: 403,
    body: '<!doctype html><html lang="en"><title>Attention required</title><h1>This request was blocked</h1></html>',
  },
};

export interface CaseOptions {
  aNumber?: string;
  /** As the court writes it: `LAST, FIRST`. */
  name?: string;
  court?: typeof COURTS.newYork;
  /** The day that the answer's dates are counted from. */
  today?: DateTime<true>;
}

export interface HearingOptions extends CaseOptions {
  /** As `2027-06-15`. */
  day?: string;
  /** As `8:30 AM`. */
  time?: string | null;
  judge?: typeof JUDGES.example;
  /** `P` and `V` mean in person; `A`, `C`, `T` and `W` mean online. */
  medium?: string | null;
  /** `M` is a master hearing, `I` an individual one. */
  calendar?: string | null;
}

export const dayFromToday = (days: number, today = DateTime.utc()) => today.plus({ days }).toISODate();

export const midnight = (day: string) => `${day}T00:00:00`;
const daysAgo = (days: number, options?: CaseOptions) => midnight(dayFromToday(-days, options?.today));

/** The court sends every field of every section, as null when it has no value. */
const blank = <Field extends string>(...fields: Field[]) =>
  Object.fromEntries(fields.map((field) => [field, null])) as Record<Field, string | null>;

export function noHearingAnswer(options: CaseOptions = {}) {
  const { aNumber = '000000001', name = 'EXAMPLE, ANA', court = COURTS.newYork } = options;
  return {
    Language: 'EN',
    AlienNumber: aNumber,
    Data: {
      ...blank('LatestHearingDate', 'LatestHearingTime', 'LatestCalType', 'MTR_BIA_Type'),
      ...blank('CaseDecisionString', 'MTRDecisionString', 'ReopenDecisionString', 'AppealDecisionString'),
      ValidAlienNumber: true,
      AlienName: name,
      CaseID: 90_000_000 + (Number(aNumber) % 1000),
      OSC_Date: daysAgo(673, options) as string | null,
      DocketDate: daysAgo(671, options),
      ClockStatus: 'R',
      ElapsedDays: '400',
      CaseContactInfo: court.contact,
      ReopenExists: false,
      AppealFiled: false,
      CaseAppealExists: false,
      PendingAtBIA: false,
      MTR_BIA_Appeal: false,
    },
    Proceeding: {
      ...blank('CompDate', 'DecisionCode', 'OtherComp', 'DateAppealDue', 'ContactAddress', 'IJCode', 'IJName'),
      ...blank('Subgeneration', 'OtherReceived1', 'OtherReceived2'),
      CaseType: 'RMV',
      BaseCityCode: court.code,
      HearingLocationCode: court.code,
      HearingLocationAddress: court.address,
      Generation: '98',
      BatteredSpouse: false,
      ReleaseInfo: 'Y',
    },
    Schedule: {
      ...blank('AdjDate', 'AdjTime', 'IJ_Code', 'IJ_Name', 'IJ_WebExURLLink', 'CalType', 'ScheduleType'),
      ...blank('HearingMedium', 'HearingLocationCode', 'HearingLocationAddress', 'ContactAddress'),
      ProceedingID: 0,
    },
    Appeal: {
      ...blank('AppealType', 'FiledDate', 'BIADecision', 'BIADecisionDate'),
      ...blank('AlienBriefDue', 'AlienBriefFiled', 'DHSBriefDue', 'DHSBriefFiled'),
    },
    Reopen: blank('Decision', 'MotionReceivedDate', 'CompDate'),
    MTR: blank('MTRDecision', 'MTRAppealFiledDate', 'MTRDecisionDate'),
  };
}

export type CourtAnswer = ReturnType<typeof noHearingAnswer>;
export type Sections = {
  [Name in Exclude<keyof CourtAnswer, 'Language' | 'AlienNumber'>]?: Partial<CourtAnswer[Name]>;
};

/** A copy of an answer with some of its fields changed. */
export const amended = (answer: CourtAnswer, changes: Sections): CourtAnswer => ({
  ...answer,
  Data: { ...answer.Data, ...changes.Data },
  Proceeding: { ...answer.Proceeding, ...changes.Proceeding },
  Schedule: { ...answer.Schedule, ...changes.Schedule },
  Appeal: { ...answer.Appeal, ...changes.Appeal },
  Reopen: { ...answer.Reopen, ...changes.Reopen },
  MTR: { ...answer.MTR, ...changes.MTR },
});

export function hearingAnswer(options: HearingOptions = {}) {
  const { day = dayFromToday(45, options.today), time = '8:30 AM', medium = 'P', calendar = 'M' } = options;
  const { court = COURTS.newYork, judge = JUDGES.example } = options;
  const answer = noHearingAnswer(options);
  return amended(answer, {
    Data: { LatestHearingDate: midnight(day), LatestHearingTime: time, LatestCalType: calendar },
    Schedule: {
      ProceedingID: answer.Data.CaseID + 1_000_000,
      AdjDate: midnight(day),
      AdjTime: time,
      IJ_Code: judge.code,
      IJ_Name: judge.name,
      // The court gives the link for hearings in person too.
      IJ_WebExURLLink: judge.link,
      CalType: calendar,
      ScheduleType: calendar === 'I' ? 'II' : 'MR',
      HearingMedium: medium,
      HearingLocationCode: court.code,
      HearingLocationAddress: court.address,
      ContactAddress: court.contact,
    },
  });
}

export function decidedAnswer(decision: Sections['Proceeding'], options: CaseOptions = {}) {
  const answer = noHearingAnswer(options);
  return amended(answer, {
    Data: { ClockStatus: 'X' },
    Proceeding: {
      CompDate: daysAgo(21, options),
      OtherComp: '',
      ContactAddress: answer.Data.CaseContactInfo,
      ...decision,
    },
  });
}

export const grantedAnswer = (options?: CaseOptions) =>
  decidedAnswer({ DecisionCode: 'R', DateAppealDue: daysAgo(-9, options) }, options);

export const protectionAnswer = (options?: CaseOptions) =>
  decidedAnswer({ DecisionCode: 'E', DateAppealDue: daysAgo(-9, options) }, options);

export const bondOnlyAnswer = (options?: CaseOptions) =>
  amended(decidedAnswer({ OtherComp: 'X' }, options), { Data: { OSC_Date: null, ElapsedDays: '0' } });

export const closedAnswer = (options?: CaseOptions) => decidedAnswer({ OtherComp: 'A' }, options);

/** With a motion to reopen that was granted long ago, whose flag the court never lowers. */
export const removalOrderedAnswer = (options?: CaseOptions) =>
  amended(decidedAnswer({ DecisionCode: 'X', DateAppealDue: daysAgo(-9, options), Generation: '97' }, options), {
    Data: { ReopenExists: true },
    Reopen: { MotionReceivedDate: daysAgo(428, options), CompDate: daysAgo(411, options), Decision: 'G' },
  });

export const appealPendingAnswer = (options?: CaseOptions) =>
  amended(
    decidedAnswer({ DecisionCode: 'X', CompDate: daysAgo(126, options), DateAppealDue: daysAgo(96, options) }, options),
    {
      Data: { AppealFiled: true, CaseAppealExists: true, PendingAtBIA: true },
      Appeal: {
        AppealType: 'Case Appeal',
        FiledDate: daysAgo(118, options),
        AlienBriefDue: daysAgo(-28, options),
        DHSBriefDue: daysAgo(-28, options),
      },
    },
  );

export const appealDismissedAnswer = (options?: CaseOptions) =>
  amended(appealPendingAnswer(options), {
    Data: { PendingAtBIA: false },
    Appeal: {
      AlienBriefDue: daysAgo(64, options),
      DHSBriefDue: daysAgo(64, options),
      AlienBriefFiled: daysAgo(69, options),
      BIADecision: 'DIS',
      BIADecisionDate: daysAgo(18, options),
    },
  });
