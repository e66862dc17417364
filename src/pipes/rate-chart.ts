import type { RateDetail } from '@/interfaces/api/grant-rates';
import { RATE_SERIES } from '@/interfaces/grant-rate';
import { markedYear } from './grant-rate';

export const CHART = { width: 300, height: 200, left: 44, right: 276, top: 12, bottom: 170 };
const MOST_YEAR_LABELS = 5;
const INSET = 12;

/** Where everything in the chart goes. The scale is always 0 to 100%, so that two charts can be compared. */
export function rateChart(byYear: RateDetail['byYear'], partialYears: number[]) {
  const { left, right, top, bottom } = CHART;
  const last = byYear.length - 1;
  const x = (index: number) => left + INSET + (right - left - INSET) * (last > 0 ? index / last : 0.5);
  const y = (rate: number) => bottom - ((bottom - top) * rate) / 100;
  const labelEvery = Math.ceil(byYear.length / MOST_YEAR_LABELS);

  const lines = RATE_SERIES.map((series) => {
    const points = byYear.map(({ year, [series]: figure }, index) => {
      const rate = figure?.rate ?? null;
      return rate === null ? null : { year, x: x(index), y: y(rate), partial: partialYears.includes(year) };
    });
    // A year without a rate is a gap, not a straight line to the next.
    const path = points.map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x},${point.y}` : ''));
    return { series, path: path.join(''), points: points.filter((point) => point !== null) };
  });

  return {
    lines: lines.filter(({ points }) => points.length > 0),
    grid: [0, 25, 50, 75, 100].map((rate) => ({ label: `${rate}%`, y: y(rate) })),
    years: byYear
      .map(({ year }, index) => ({ label: markedYear(year, partialYears), x: x(index) }))
      .filter((_, index) => (last - index) % labelEvery === 0),
  };
}
