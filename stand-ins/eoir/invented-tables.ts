import type { InventedCase, Proceeding } from './invented-cases';
import { COUNTRIES, COURTS, inventedJudges, PLACEHOLDER_JUDGES } from './invented-people';
import type { Random } from './seeded-random';

const columns = (names: string) => names.trim().split(/\s+/);

export const APPLICATION_HEADER = columns('IDNPROCEEDINGAPPLN IDNPROCEEDING IDNCASE APPL_CODE APPL_RECD_DATE APPL_DEC');
export const PROCEEDING_HEADER = columns(`
  IDNPROCEEDING IDNCASE OSC_DATE INPUT_DATE BASE_CITY_CODE HEARING_LOC_CODE IJ_CODE TRANS_IN_DATE PREV_HEARING_LOC
  PREV_HEARING_BASE PREV_IJ_CODE TRANS_NBR HEARING_DATE HEARING_TIME DEC_TYPE DEC_CODE DEPORTED_1 DEPORTED_2 OTHER_COMP
  APPEAL_RSVD APPEAL_NOT_FILED COMP_DATE ABSENTIA VENUE_CHG_GRANTED TRANSFER_TO DATE_APPEAL_DUE_STATUS TRANSFER_STATUS
  CUSTODY CASE_TYPE NAT LANG SCHEDULED_HEAR_LOC CORRECTIONAL_FAC CRIM_IND IHP AGGRAVATE_FELON DATE_DETAINED DATE_RELEASED
`);

const stamp = (day: string) => day && `${day} 00:00:00.000`;
const SOME_DAYS = Array.from({ length: 4000 }, (_, days) =>
  stamp(new Date(Date.UTC(2000, 0, 1 + days)).toISOString().slice(0, 10)),
);

function proceedingFields(caseId: number, proceeding: Proceeding, random: Random): string[] {
  const { id, court, judge, completed, caseType, country } = proceeding;
  const day = () => random.pick(SOME_DAYS);
  const perhaps = (share: number, value: string) => (random.chance(share) ? value : '');
  const moved = random.chance(0.3) ? [day(), 'QAA', 'QAA', 'XXX', '1'] : ['', '', '', '', ''];
  return [
    ...[String(id), String(caseId), day(), day(), court, court, judge, ...moved, day(), random.pick(['0830', '1300'])],
    ...[random.pick(['O', 'W', ' ']), random.pick(['X', 'R', 'T', ' ']), perhaps(0.4, country), '', ' ', 'A', ''],
    ...[stamp(completed), random.pick(['N', 'Y']), perhaps(0.1, day()), '', perhaps(0.3, day()), ''],
    ...[random.pick(['N', 'D', 'R']), caseType, country, random.pick(['SP ', 'ENG', 'MAN']), court, '', 'N', '', '0'],
    ...[perhaps(0.3, day()), perhaps(0.2, day())],
  ];
}

export function* proceedingRows(cases: Iterable<InventedCase>, random: Random): Generator<string[]> {
  for (const { id, proceedings } of cases) {
    for (const proceeding of proceedings) if (!proceeding.vanished) yield proceedingFields(id, proceeding, random);
  }
}

export function* applicationRows(cases: Iterable<InventedCase>, random: Random): Generator<string[]> {
  let applicationId = 0;
  for (const { id, proceedings } of cases) {
    for (const proceeding of proceedings) {
      for (const [code, decision] of proceeding.applications) {
        yield [String(++applicationId), String(proceeding.id), String(id), code, random.pick(SOME_DAYS), decision];
      }
    }
  }
}

/** The lookup tables by file name, header first, with the columns that matter and a few that do not. */
export function lookupTables(judges: number): Record<string, string[][]> {
  const table = (header: string, rows: string[][]) => [
    columns(`${header} blnActive`),
    ...rows.map((row, index) => [String(index + 1), ...row, '1']),
  ];
  return {
    'tblLookupJudge.csv': table(
      'idnJudge JUDGE_CODE JUDGE_NAME JUDGE_ST_ADDRESS',
      [...inventedJudges(judges), ...PLACEHOLDER_JUDGES].map(({ code, name }) => [code, `${name} `, '\0']),
    ),
    'tblLookupBaseCity.csv': table(
      'idnBaseCity BASE_CITY_CODE BASE_CITY_NAME BASE_CITY BASE_STATE',
      COURTS.map(({ code, city }) => [code, 'IMMIGRATION COURT', city, 'ZZ']),
    ),
    'tblLookupNationality.csv': table(
      'ID NAT_CODE NAT_NAME NAT_COUNTRY_NAME',
      COUNTRIES.map(({ code, courtName }) => [code, courtName, courtName]),
    ),
    'tblLookupAlienNat.csv': table('idnNat strCode strDescription', [['Q1', 'SAMPLELAND']]),
    'tblLookupCourtAppDecisions.csv': table('idnCourtApplnDec strCourtApplnDecCode strCourtApplnDecDesc', [
      ['G', 'GRANT'],
      ['D', 'DENY'],
    ]),
  };
}
