import { describe, expect, it } from 'vitest';
import { rateSchedule } from '../services/database/schema/rates';
import { countArchive } from '../services/rates/import/count-archive';
import { publishCounts } from '../services/rates/import/publish-counts';
import { archiveShelf } from '../services/rates/testing/archives';
import { startTestServer } from '../testing/test-server';

const { api, db, jobs, logLines } = await startTestServer();
const archive = await archiveShelf().make({ rows: 12_000 });

describe('before an import', () => {
  it('gives the real court figures to anyone, and the sample marked as such', async () => {
    const { status, headers, body } = await api.get('/grant-rates?period=2020');
    expect([status, headers.get('cache-control'), body.source.imported]).toEqual([200, 'no-store', false]);
    expect(body.courts.find(({ code }) => code === 'ADL')).toMatchObject({ decisions: 376, rate: 31.4 });
    expect((await api.get('/grant-rates/judges')).body).toContainEqual({
      code: 'SAMPLE1',
      name: 'Example, Pat',
      sample: true,
    });
  });

  it('does not claim that a real court has no decisions for a country', async () => {
    expect((await api.get('/grant-rates/courts/ADL?country=GT')).status).toBe(404);
  });

  it('never schedules an import in the demo', async () => {
    await jobs.runNow('rate-import');
    expect(await db.$count(rateSchedule)).toBe(0);
  });

  it.each([
    ['/grant-rates?country=Guatemala', 400],
    ['/grant-rates?country=GT&country=HO', 400],
    ['/grant-rates?period=-1', 400],
    ['/grant-rates?period=9999&country=00', 200],
    ['/grant-rates/constructor/ADL', 400],
    ['/grant-rates/judges/__proto__', 404],
    ['/grant-rates/judges/%00', 404],
    ['/grant-rates/courts/adl?period=0000', 200],
  ])('answers %s with %i', async (path, status) => {
    expect((await api.get(path)).status).toBe(status);
  });
});

describe('after an import', () => {
  it("gives the sums of the archive's counts, and logs neither judge nor country", async () => {
    await publishCounts(db, await countArchive(archive.path));
    await jobs.runNow('rate-refresh');

    const cells = archive.lines
      .map((line) => line.split(','))
      .filter(([judge, , country, year]) => judge === '3AA' && country === 'CH' && Number(year) >= 2024);
    const [decisions, grants] = [4, 5].map((column) => cells.reduce((sum, cell) => sum + Number(cell[column]), 0));
    const figure = { code: '3AA', decisions, rate: expect.closeTo((100 * grants) / decisions, 1) };

    const { body: list } = await api.get('/grant-rates?country=ch&period=last3');
    expect(list.source).toMatchObject({ imported: true, through: '2026-09-01', partialYears: [2026] });
    expect(list.judges).toContainEqual(expect.objectContaining(figure));
    expect(list.judges.filter(({ sample }) => !sample)).toHaveLength(12);
    expect(list.courts.map(({ code }) => code)).not.toContain('ADL');

    const { body: detail } = await api.get('/grant-rates/judges/3AA?country=CH&period=last3');
    expect(detail).toMatchObject({ subject: figure, court: { code: 'QAA' } });
    expect(detail.byYear.map(({ year }) => year)).toEqual([2024, 2025, 2026]);

    await expect.poll(() => logLines.at(-1)).toContain('/grant-rates/:kind/:code');
    expect(logLines.join()).not.toMatch(/3AA|country|\bCH\b/);
  });
});
