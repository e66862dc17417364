import { describe, expect, it } from 'vitest';
import { linesOf } from '../testing/archives';
import { APPLICATION_COLUMNS, DecisionCounter, PROCEEDING_COLUMNS } from './decision-counter';
import { isPlaceholderJudge } from './placeholder-judges';
import { Row } from './row';

/** Rows are written with commas, in the order of the counter's columns. */
function count(applications, proceedings) {
  const counter = new DecisionCounter(new Set(['ZZA', 'ZZB']), 2026_09_01);
  const feed = (handler, columns, rows) => {
    const onRow = handler(Object.fromEntries(columns.map((name, at) => [name, at])));
    for (const row of rows) onRow(Row.of(row.split(',')));
  };
  feed(counter.applications, APPLICATION_COLUMNS, applications);
  feed(counter.proceedings, PROCEEDING_COLUMNS, proceedings);
  return linesOf(counter.finish().counts);
}

const proceeding = ({ id = 1, judge = 'ZZA', day = '2024-05-06', type = 'RMV' } = {}) =>
  `${id},50,QAA,${judge},${day} 00:00:00.000,${type},NA`;

describe('the counting rule', () => {
  it.each([
    ...[...'GFCIP'].map((code) => [code, ['ZZA,QAA,NA,2024,1,1']]),
    ['D', ['ZZA,QAA,NA,2024,1,0']],
    ...[...'AWMORSTL '].map((code) => [code, []]),
  ])('takes the decision code "%s" as %j', (code, lines) => {
    expect(count([`1,ASYL,${code}`], [proceeding()])).toEqual(lines);
  });

  it('counts neither other relief nor other types of case', () => {
    expect(count(['1,ASYW,G', '1,WCAT,G'], [proceeding()])).toEqual([]);
    expect(count(['1,ASYL,G'], [proceeding({ type: 'WHO' })])).toEqual([]);
  });

  it('lets a grant outrank a denial within one proceeding', () => {
    expect(count(['1,ASYL,D', '1,ASYL,G', '1,ASYL,D'], [proceeding()])).toEqual(['ZZA,QAA,NA,2024,1,1']);
  });

  it("counts a case's earliest decision, and on one day that of its first proceeding", () => {
    const applications = ['1,ASYL,G', '2,ASYL,D'];
    const second = (day) => proceeding({ id: 2, judge: 'ZZB', day });
    expect(count(applications, [proceeding(), second('2024-05-05')])).toEqual(['ZZB,QAA,NA,2024,1,0']);
    expect(count(applications, [second('2024-05-06'), proceeding()])).toEqual(['ZZA,QAA,NA,2024,1,1']);
  });

  it.each([
    ['2024-09-30', 2024],
    ['2024-10-01', 2025],
    ['2024-02-29', 2024],
    ['2026-09-01', 2026],
    ['2026-09-02', undefined],
    ['2023-02-29', undefined],
    ['1900-01-01', undefined],
    ['', undefined],
  ])('puts "%s" in fiscal year %s', (day, year) => {
    expect(count(['1,ASYL,G'], [proceeding({ day })])).toEqual(year ? [`ZZA,QAA,NA,${year},1,1`] : []);
  });

  it('counts a proceeding once though its row repeats, however large its ids are', () => {
    const row = '9000000000,8000000000,QAA,ZZA,2024-05-06,RMV,NA';
    expect(count(['9000000000,ASYL,G'], [row, row])).toEqual(['ZZA,QAA,NA,2024,1,1']);
  });

  it('makes no court or country out of dirt', () => {
    expect(count(['1,ASYL,G'], ['1,50,=A1,ZZA,2024-05-06,RMV,NA'])).toEqual([]);
    expect(count(['1,ASYL,G'], ['1,50,QAA,ZZA,2024-05-06,RMV,<b>'])).toEqual(['ZZA,QAA,,2024,1,1']);
  });

  it('counts an unlisted judge for the court alone', () => {
    expect(count(['1,ASYL,G'], [proceeding({ judge: 'CLR' })])).toEqual([',QAA,NA,2024,1,1']);
  });
});

describe('placeholder judges', () => {
  it.each([
    ...['<All Judges>', 'Clerical Transfer Code', 'Former Immigration Judge', 'Visiting Judge', 'Sampletown Docket'],
    ...['Master Calendar 1', 'New Ij #6', 'Ij Name Testing', 'Ltest SR., Ftest M.', 'North /South', 'Sampletown 2'],
    ...['Example, Pat (Visiting Judge)', 'Example, Pat (Temp)', '2000, P. Example', ''],
  ])('knows "%s"', (name) => expect(isPlaceholderJudge(name)).toBe(true));

  it.each(['Example, Pat', 'Example Pat R.', 'Judge, Sample', 'Testa, Sample', "O'Sample-Dijk, Lee, III"])(
    'takes "%s" for a person',
    (name) => expect(isPlaceholderJudge(name)).toBe(false),
  );
});
