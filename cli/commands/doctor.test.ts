import { existsSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { examine } from '../../server/services/doctor/examine';
import { packageFile } from '../../server/services/package-files';
import { buildCli } from '../../server/testing/server-process';
import { createDatabase, POSTGRES_URL } from '../../server/testing/test-database';
import { startTestServer } from '../../server/testing/test-server';
import { KEYS } from '../../stand-ins/revenuecat/rest-api';

// This one only hosts the stand-ins.
const [cli, { environment, standIns, standInsUrl }] = await Promise.all([buildCli(), startTestServer()]);
afterAll(cli.close);

const DATA_DIR = join(environment.DATA_DIR, 'not/yet/made');
const SOUND = { ...environment, DATABASE_URL: 'embedded', DATA_DIR, RATES_IMPORT_DAYS: '28' };
const NOBODY_LISTENS = '127.0.0.1:1';
const account = (changes) => JSON.stringify({ ...JSON.parse(environment.FCM_SERVICE_ACCOUNT), ...changes });

const doctor = (changes) => cli.run(['doctor'], { ...SOUND, ...changes }).ended;
const faults = async (changes) => (await examine({ ...SOUND, ...changes })).filter(({ state }) => state !== 'works');

it('finds that each part works, and changes nothing', async () => {
  const { code, output } = await doctor();
  const working = [...output.matchAll(/^(.*?) +works/gm)].map(([, name]) => name);
  expect(working).toEqual(['Settings', 'Database', 'Mail', 'USCIS', 'Firebase', 'RevenueCat', 'Grant rates']);
  expect([code, existsSync(DATA_DIR)]).toEqual([0, false]);
  for (const made of ['mail', 'pushes', 'uscis-calls', 'subscriptions']) {
    expect(Object.keys((await standIns.get(`/control/${made}`)).body), made).toEqual([]);
  }
});

it('says what each unset part turns off, which is no fault', async () => {
  const optional = Object.keys(SOUND).filter((name) => /^(USCIS|FCM|REVENUECAT)_/.test(name));
  const { code, output } = await doctor({
    ...Object.fromEntries(optional.map((name) => [name, ''])),
    RATES_IMPORT_DAYS: '0',
  });
  expect(output).toMatch(/not set.*live status\n.*not set.*no push.*\n.*not set.*free limit\n.*not set.*import-rates/);
  expect(code).toBe(0);
});

it('names a wrong setting, fails, and still tries the other parts', async () => {
  const { code, output } = await doctor({ SMTP_URL: '', USCIS_CALLS_PER_DAY: '400.000' });
  expect(output).toMatch(/SMTP_URL: missing[^]*USCIS_CALLS_PER_DAY: [^]*Mail +not tried[^]*Firebase +works/);
  expect(code).toBe(1);
});

it.each([
  ['Database', { DATABASE_URL: `postgres://me:hunter2@${NOBODY_LISTENS}/tracker` }, /ECONNREFUSED.*DATABASE_URL/],
  ['Database', { DATA_DIR: packageFile('package.json/data'), RATES_IMPORT_DAYS: '0' }, /is a file.*DATA_DIR/],
  ['Mail', { SMTP_URL: `smtp://me:hunter2@${NOBODY_LISTENS}` }, /did not answer.*SMTP_URL/],
  ['USCIS', { USCIS_CLIENT_SECRET: 'hunter2' }, /no token.*USCIS_CLIENT_SECRET/],
  ['USCIS', { USCIS_URL: `http://${NOBODY_LISTENS}`, USCIS_TOKEN_URL: '' }, /not be reached.*address/],
  ['Firebase', { FCM_SERVICE_ACCOUNT: account({ client_email: 'other@example.org' }) }, /FCM_SERVICE_ACCOUNT/],
  ['Firebase', { FCM_SERVICE_ACCOUNT: account({ project_id: 'other' }) }, /allowed to send/],
  ['RevenueCat', { REVENUECAT_SECRET_KEY: 'sk_hunter2' }, /401.*REVENUECAT_SECRET_KEY/],
  ['RevenueCat', { REVENUECAT_SECRET_KEY: KEYS.v1 }, /must be a V2 key/],
  ['RevenueCat', { REVENUECAT_SECRET_KEY: KEYS.v2ReadOnly }, /customers:read_write/],
  ['Grant rates', { EOIR_ARCHIVE_URL: `${standInsUrl}/eoir/gone.zip` }, /404.*EOIR_ARCHIVE_URL/],
  ['Grant rates', { EOIR_ARCHIVE_URL: standInsUrl }, /not a ZIP file/],
])('gives the remedy for a fault of %s, and no secret (%#)', async (name, changes, remark) => {
  const found = (await faults(changes)).filter(({ state }) => state === 'wrong');
  expect(found).toEqual([{ name, state: 'wrong', remark: expect.stringMatching(remark) }]);
  expect(found[0].remark).not.toContain('hunter2');
});

it.runIf(POSTGRES_URL)('makes no table in PostgreSQL, and notices one that takes no writes', async () => {
  const { url, drop } = await createDatabase(POSTGRES_URL);
  onTestFinished(drop);
  expect(await faults({ DATABASE_URL: url })).toEqual([]);

  const admin = new pg.Client(url);
  await admin.connect();
  const { rows } = await admin.query('select from pg_stat_user_tables');
  await admin.query(`alter database ${admin.database} set default_transaction_read_only = on`);
  await admin.end();
  expect(rows).toEqual([]);
  expect(await faults({ DATABASE_URL: url })).toMatchObject([{ remark: expect.stringContaining('read-only') }]);
});
