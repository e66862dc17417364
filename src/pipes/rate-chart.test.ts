import { expect, it } from 'vitest';
import { markedYear } from './grant-rate';
import { CHART, rateChart } from './rate-chart';

const years = (rates, first = 2022) =>
  rates.map((rate, index) => ({ year: first + index, own: { rate, decisions: 9 }, court: null, nation: null }));

it('draws 0% and 100% at the ends of the scale, and a gap for a year without a rate', () => {
  const { lines } = rateChart(years([0, 100, null, 50]), [2025]);
  expect(lines.map(({ series }) => series)).toEqual(['own']);
  expect(lines[0].path.match(/[ML]/g)).toEqual(['M', 'L', 'M']);
  expect(lines[0].points.map(({ y, partial }) => [y, partial])).toEqual([
    [CHART.bottom, false],
    [CHART.top, false],
    [(CHART.top + CHART.bottom) / 2, true],
  ]);
});

it.each([1, 5, 6, 47])('labels at most five of %i years, always the latest', (count) => {
  const labels = rateChart(years(Array(count).fill(20), 2027 - count), [2026]).years;
  expect(labels.length).toBeLessThanOrEqual(5);
  expect(labels.at(-1)).toEqual({ label: '2026*', x: expect.toSatisfy(Number.isFinite) });
});

it('marks a partial year', () => {
  expect([2020, 2025].map((year) => markedYear(year, [2020, 2026]))).toEqual(['2020*', '2025']);
});
