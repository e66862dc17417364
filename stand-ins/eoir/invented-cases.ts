import { COUNTRIES, inventedJudges, PLACEHOLDER_JUDGES } from './invented-people';
import { seededRandom } from './seeded-random';

export interface Proceeding {
  id: number;
  judge: string;
  court: string;
  country: string;
  caseType: string;
  completed: string;
  applications: [code: string, decision: string][];
  /** Its applications are in the archive, and its own row is not. */
  vanished?: boolean;
}

export interface InventedCase {
  id: number;
  proceedings: Proceeding[];
  /** What the case was built to count as: `judge,court,country,fiscal_year`, and whether asylum was granted. */
  counts?: { cell: string; granted: boolean };
}

export interface CasePlan {
  seed: number;
  /** Roughly how many rows each of the two large tables gets. */
  rows: number;
  judges: number;
  /** The share of cases that count. It is about a tenth in the real data. */
  decidedShare: number;
  /** YYYY-MM-DD. */
  released: string;
}

const GRANTS = ['G', 'G', 'G', 'F', 'C', 'I', 'P'];
const UNDECIDED = ['', '', '', ' ', 'A', 'W', 'M', 'O', 'R', 'S', 'T', 'L'];
const OTHER_RELIEF = ['ASYW', 'WCAT', '42B', 'VD', '245', '212c'];
const BAD_DATES = ['', '1900-01-01', '2023-02-30', '2099-05-05', '0000-00-00'];
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Cases of every kind that the counting rule tells apart. Each is built from its outcome, not judged afterwards. */
export function* inventCases({ seed, rows, judges, decidedShare, released }: CasePlan): Generator<InventedCase> {
  const random = seededRandom(seed);
  const bench = inventedJudges(judges);
  const years = Array.from({ length: 15 }, (_, back) => Number(released.slice(0, 4)) - back);
  let proceedingId = 0;

  function decisionDay(): { day: string; fiscalYear: number } {
    const [year, month] = [random.pickEarly(years), 1 + random.below(12)];
    const day = `${year}-${twoDigits(month)}-${twoDigits(1 + random.below(month === 2 ? 28 : 30))}`;
    return day < released ? { day, fiscalYear: month >= 10 ? year + 1 : year } : decisionDay();
  }

  for (let id = 1; proceedingId < rows; id++) {
    const judge = random.pick(bench);
    const { day, fiscalYear } = decisionDay();
    const granted = random.chance(judge.grantShare);
    const asylum = (grant: boolean): [string, string] => ['ASYL', grant ? random.pick(GRANTS) : 'D'];
    const main: Proceeding = {
      id: ++proceedingId,
      judge: judge.code,
      court: judge.court,
      country: random.pickEarly(COUNTRIES).code,
      caseType: random.chance(0.9) ? 'RMV' : random.pick(['DEP', 'EXC', 'AOC']),
      completed: day,
      applications: [asylum(granted)],
    };
    const proceedings = [main];
    const twist = random.below(40);

    if (!random.chance(decidedShare)) {
      if (twist === 0) main.caseType = random.pick(['WHO', 'CFR', 'RFR']);
      else if (twist === 1) main.completed = random.pick(BAD_DATES);
      else if (twist === 2) main.vanished = true;
      else if (twist < 12) main.applications = [['ASYL', random.pick(UNDECIDED)]];
      else main.applications = twist < 15 ? [] : [[random.pick(OTHER_RELIEF), random.pick(['G', 'D', ''])]];
      if (twist > 30) main.completed = '';
      yield { id, proceedings };
      continue;
    }

    let listedJudge = judge.code;
    if (twist < 2) {
      listedJudge = '';
      main.judge = twist === 0 ? random.pick(PLACEHOLDER_JUDGES).code : 'Z99';
    } else if (twist < 5) {
      // Heard again by another judge after an appeal, with the opposite result. Either row may come first.
      const { code, court } = random.pick(bench);
      const again = { ...main, id: ++proceedingId, judge: code, court, completed: released };
      proceedings.splice(random.below(2), 0, { ...again, applications: [asylum(!granted)] });
    } else if (twist < 8) {
      main.applications.splice(random.below(2), 0, asylum(false));
    } else if (twist < 10) {
      proceedings.unshift({ ...main, id: ++proceedingId, completed: '2001-03-04', applications: [['ASYL', 'T']] });
    } else if (twist < 30) {
      main.applications.push([random.pick(OTHER_RELIEF), granted ? 'D' : 'G']);
    }
    yield { id, proceedings, counts: { cell: [listedJudge, main.court, main.country, fiscalYear].join(), granted } };
  }
}
