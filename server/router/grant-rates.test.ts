import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { rateSchedule } from '../services/database/schema/rates';
import { countArchive } from '../services/rates/import/count-archive';
import { publishCounts } from '../services/rates/import/publish-counts';
import { archiveShelf } from '../services/rates/testing/archives';
import { startTestServer } from '../testing/test-server';

const { api, app, db, jobs, logLines } = await startTestServer();
const shelf = archiveShelf();
const archive = await shelf.make({ rows: 12_000 });

describe('before an import', () => {
  it('gives the real court figures to anyone, and the sample marked as such', async () => {
    const { status, headers, body } = await api.get('/grant-rates?period=2020');
    expect([status, headers.get('cache-control'), body.source.imported]).toEqual([200, 'no-cache', false]);
    expect(body.courts.find(({ code }) => code === 'ADL')).toMatchObject({ decisions: 376, rate: 31.4 });
    expect((await api.get('/grant-rates/judges')).body).toContainEqual({
      code: 'SAMPLE1',
      name: 'Example, Pat',
      sample: true,
    });
  });

  it('does not claim that a real court has no decisions for a country', async () => {
    expect((await api.post('/grant-rates/detail', { kind: 'courts', code: 'ADL', country: 'GT' })).status).toBe(404);
  });

  it('never schedules an import in the demo', async () => {
    await jobs.runNow('rate-import');
    expect(await db.$count(rateSchedule)).toBe(0);
  });

  it.each([
    ['', { country: 'Guatemala' }, 400],
    ['', { country: ['GT', 'HO'] }, 400],
    ['', { period: '-1' }, 400],
    ['', { period: '9999', country: '00' }, 200],
    ['/detail', { kind: 'constructor', code: 'ADL' }, 400],
    ['/detail', { kind: 'judges', code: '__proto__' }, 404],
    ['/detail', { kind: 'judges', code: '\0' }, 404],
    ['/detail', { kind: 'courts', code: 'adl', period: '0000' }, 200],
  ])('answers /grant-rates%s and %j with %i, for no cache to keep', async (path, body, status) => {
    const reply = await api.post(`/grant-rates${path}`, body);
    expect([reply.status, reply.headers.get('cache-control'), reply.headers.get('etag')]).toEqual([
      status,
      'no-store',
      null,
    ]);
  });

  it('takes neither a country nor a judge in an address', async () => {
    const { status, body } = await api.get('/grant-rates?country=GT');
    expect([status, body.fields.country]).toEqual([400, expect.stringContaining('POST /grant-rates')]);
    expect((await api.get('/grant-rates/judges/SAMPLE1')).status).toBe(404);
  });

  it.each(['/grant-rates', '/grant-rates/judges'])('does not send %s again while it is unchanged', async (path) => {
    const { headers } = await api.get(path);
    expect((await api.get(path, undefined, { 'if-none-match': headers.get('etag') })).status).toBe(304);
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

    const { body: list } = await api.post('/grant-rates', { country: 'ch', period: 'last3' });
    expect(list.source).toMatchObject({ imported: true, through: '2026-09-01', partialYears: [2026] });
    expect(list.judges).toContainEqual(expect.objectContaining(figure));
    expect(list.judges.filter(({ sample }) => !sample)).toHaveLength(12);
    expect(list.courts.map(({ code }) => code)).not.toContain('ADL');

    const { body: detail } = await api.post('/grant-rates/detail', {
      kind: 'judges',
      code: '3AA',
      country: 'CH',
      period: 'last3',
    });
    expect(detail).toMatchObject({ subject: figure, court: { code: 'QAA' } });
    expect(detail.byYear.map(({ year }) => year)).toEqual([2024, 2025, 2026]);

    await expect.poll(() => logLines.at(-1)).toContain('/grant-rates/detail');
    expect(logLines.join()).not.toMatch(/3AA|country|\bCH\b/);
  });

  it('fits as many judges as EOIR has into six seconds at 64 kbit/s', async () => {
    const { path } = await shelf.make({ rows: 20_000, judges: 1200, decidedShare: 1, dirt: 0 });
    await publishCounts(db, await countArchive(path), { force: true });
    await jobs.runNow('rate-refresh');

    const { rawPayload } = await app.inject({ url: '/grant-rates', headers: { 'accept-encoding': 'gzip' } });
    expect(JSON.parse(gunzipSync(rawPayload)).judges.length).toBeGreaterThan(1100);
    expect(rawPayload.length).toBeLessThan((6 * 64_000) / 8);
  });
});
