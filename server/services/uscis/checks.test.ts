import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { REFUSALS, statusReply } from '../../../stand-ins/uscis/replies';
import { serveSettingsSchema } from '../../interfaces/settings';
import { startTestServer } from '../../testing/test-server';
import { APPROVED, EVIDENCE, newReceipt, RECEIVED, uscisScenes } from '../../testing/uscis-scenes';
import { readSettings } from '../read-settings';
import { createUscisApi } from './uscis-api';

const server = await startTestServer();
const { db, jobs, signIn, standIns, services, logLines } = server;
const { follow, phone, setReply, setStatus, changeStatus, checkNow, callsFor } = uscisScenes(server);

describe('events', () => {
  it('records a second request for evidence once, though its title is the same', async () => {
    const rosa = await phone();
    const receipt = newReceipt();
    const added = await follow(rosa, receipt, statusReply(receipt, EVIDENCE, [RECEIVED]));
    await changeStatus(receipt, ['evidence', '2026-12-14'], [RECEIVED, EVIDENCE]);
    await checkNow();

    const { events, timeline, unseenEventId } = await added.read();
    expect(events.map(({ statusDate }) => statusDate)).toEqual(['2026-12-14', '2026-10-06']);
    expect(timeline.map(({ date }) => date)).toEqual(['2026-12-14', '2026-10-06', '2026-03-02']);
    expect(unseenEventId).toBe(events[0].id);
    expect(await rosa.pushes()).toHaveLength(1);
  });

  it('alerts on a second ceremony notice, which has the same title and no opening date', async () => {
    const notice = (day) => ({
      status: 200,
      body: {
        case_status: {
          current_case_status_text_en: 'Oath Ceremony Notice Was Mailed',
          current_case_status_desc_en: `We set your ceremony. If no notice comes by ${day}, ask for a copy.`,
        },
      },
    });
    const rosa = await phone();
    const added = await follow(rosa, newReceipt(), notice('December 21, 2026'));
    await setReply(added.receiptNumber, notice('February 18, 2027'));
    await checkNow();
    expect([(await added.read()).events.length, (await rosa.pushes()).length]).toEqual([2, 1]);
  });

  it('updates a running day count quietly', async () => {
    const pending = (day, days) => ({
      status: 200,
      body: {
        case_status: {
          current_case_status_text_en: 'Next Step Is an Interview',
          current_case_status_desc_en: `An interview comes next.<br><br>As of January ${day}, 2027, your case has been pending for ${days} days.`,
          hist_case_status: null,
        },
      },
    });
    const rosa = await phone();
    const added = await follow(rosa, newReceipt(), pending(4, 148));
    await setReply(added.receiptNumber, pending(5, 149));
    await checkNow();

    const now = await added.read();
    expect(now.statusBody).toContain('149 days');
    expect(now).toMatchObject({ events: added.events, statusChangedAt: added.statusChangedAt, unseenEventId: null });
    expect(now.lastCheckedAt > added.lastCheckedAt).toBe(true);
    expect(await rosa.pushes()).toEqual([]);
  });

  it('asks once for a receipt that two accounts follow, and tells both', async () => {
    const [rosa, luis] = [await phone(), await phone()];
    const { receiptNumber } = await follow(rosa);
    await follow(luis, receiptNumber);
    await changeStatus(receiptNumber, APPROVED);
    expect(await callsFor(receiptNumber)).toHaveLength(3);
    expect([(await rosa.pushes()).length, (await luis.pushes()).length]).toEqual([1, 1]);
  });

  it("alerts the first follower when the second one's first check finds a change", async () => {
    const [rosa, luis] = [await phone(), await phone()];
    const hers = await follow(rosa);
    const his = await follow(luis, hers.receiptNumber, statusReply(hers.receiptNumber, APPROVED));
    await jobs.runNow('pushes');
    expect([(await rosa.pushes()).length, (await luis.pushes()).length, his.events.length]).toEqual([1, 0, 1]);
  });

  it('stores no event when its push cannot be stored with it', async () => {
    const rosa = await phone();
    const added = await follow(rosa);
    await db.execute(sql`alter table push_outbox add constraint refuses check (false) not valid`);
    await changeStatus(added.receiptNumber, APPROVED);
    await db.execute(sql`alter table push_outbox drop constraint refuses`);
    expect(added).toMatchObject(await added.read());

    await checkNow();
    expect([(await added.read()).events.length, (await rosa.pushes()).length]).toEqual([2, 1]);
  });
});

describe('the banner', () => {
  it('is due once, with no push token, and the mark stays until the case is opened', async () => {
    const rosa = await signIn();
    const { path, receiptNumber, read } = await follow(rosa);
    await changeStatus(receiptNumber, EVIDENCE);
    const { alertEventId: first } = await read();
    const announced = await rosa.patch(path, { announcedEventId: first });
    expect(announced.body).toMatchObject({ alertEventId: null, unseenEventId: first });

    await changeStatus(receiptNumber, APPROVED);
    const { body: newer } = await rosa.patch(path, { seenEventId: first });
    expect([newer.alertEventId, newer.unseenEventId]).toEqual([newer.events[0].id, newer.events[0].id]);
    const opened = await rosa.patch(path, { seenEventId: newer.unseenEventId });
    expect(opened.body).toMatchObject({ alertEventId: null, unseenEventId: null });
  });

  it("and the mark are each phone's own", async () => {
    const rosa = await signIn();
    const luis = await signIn(rosa.email);
    const { path, receiptNumber, read } = await follow(rosa);
    const marksOf = async (user) =>
      (await user.get('/uscis-cases')).body.flatMap((one) => [one.alertEventId, one.unseenEventId]);
    await changeStatus(receiptNumber, EVIDENCE);
    const { unseenEventId: first } = await read();

    await rosa.patch(path, { seenEventId: first });
    expect([await marksOf(rosa), await marksOf(luis)]).toEqual([
      [null, null],
      [first, first],
    ]);
    await luis.patch(path, { announcedEventId: first });
    expect([await marksOf(rosa), await marksOf(luis)]).toEqual([
      [null, null],
      [null, first],
    ]);
    expect(await marksOf(await signIn(rosa.email))).toEqual([null, null]);

    await changeStatus(receiptNumber, APPROVED);
    const [{ id: second }] = (await read()).events;
    expect([...(await marksOf(rosa)), ...(await marksOf(luis))]).toEqual(Array(4).fill(second));
  });

  it.each([
    ['account', (user, _path, isOn) => user.patch('/profile', { uscisAlerts: isOn })],
    ['case', (user, path, isOn) => user.patch(path, { alertsOn: isOn })],
  ])('and the push are both held back by the switch of the %s', async (_name, setSwitch) => {
    const rosa = await phone();
    const { path, receiptNumber, read } = await follow(rosa);
    await setSwitch(rosa, path, false);
    await changeStatus(receiptNumber, EVIDENCE);
    await setSwitch(rosa, path, true);
    await checkNow();
    expect(await read()).toMatchObject({ alertEventId: null, unseenEventId: expect.any(String) });

    // Also when it is turned off between the event and the sending.
    await setStatus(receiptNumber, APPROVED);
    await services.uscisChecks.checkAll();
    await setSwitch(rosa, path, false);
    await jobs.runNow('pushes');
    expect(await read()).toMatchObject({ statusTitle: 'Case Was Approved', alertEventId: null });
    expect(await rosa.pushes()).toEqual([]);
  });
});

describe('failures', () => {
  it('renews a token that USCIS has dropped, and tries once more', async () => {
    const rosa = await signIn();
    await follow(rosa);
    await standIns.put('/control/uscis-conditions', { forgetTokens: true });
    const added = await follow(rosa);
    expect([added.checkState, (await callsFor(added.receiptNumber)).length]).toEqual(['found', 2]);
    expect(logLines.join()).toContain('401 Invalid Access Token');
  });

  it.each(['notFound', 'badReceipt'])("logs USCIS's message for %s, and not the receipt", async (name) => {
    const { status, body } = REFUSALS[name];
    const receipt = newReceipt();
    await follow(await signIn(), receipt, { status, body: { ...body, message: `${body.message} (${receipt})` } });
    expect(logLines.join()).toContain(`${status} ${body.message}`);
    expect(logLines.join()).not.toContain(receipt);
  });

  it("logs USCIS's message for refused keys", async () => {
    const api = createUscisApi({ ...services.settings, USCIS_CLIENT_SECRET: 'expired' });
    expect((await api.accessToken()).reason).toContain('401 Invalid client');
  });

  it('serves with the sandbox only as a trial', () => {
    const environment = { ...server.environment, DATABASE_URL: 'embedded', USCIS_URL: 'https://api-int.uscis.gov/' };
    expect(() => readSettings(serveSettingsSchema, environment)).toThrow(/USCIS_URL: is USCIS's sandbox/);
    expect(readSettings(serveSettingsSchema, { ...environment, USCIS_TRIAL: 'true' }).USCIS_TRIAL).toBe(true);
  });

  it('asks for its token at the address that is set', async () => {
    const { USCIS_URL: url } = services.settings;
    const settings = { ...services.settings, USCIS_URL: `${url}/elsewhere` };
    await expect(createUscisApi(settings).check()).rejects.toThrow('no token (404');
    await createUscisApi({ ...settings, USCIS_TOKEN_URL: `${url}/oauth/accesstoken` }).check();
  });

  it.each([
    ...Object.entries(REFUSALS),
    ['a title that is an object', { status: 200, body: { case_status: { current_case_status_text_en: {} } } }],
    ['a page that is not JSON', { status: 200, body: '<html>Maintenance</html>' }],
    ['a reply of 600 kB', { status: 200, body: { padding: 'x'.repeat(600_000) } }],
  ])('%s changes nothing', async (_name, reply) => {
    const rosa = await signIn();
    const added = await follow(rosa);
    const before = await added.read();
    await setReply(added.receiptNumber, reply);
    await checkNow();
    expect((await callsFor(added.receiptNumber)).length).toBeGreaterThan(1);
    expect(await added.read()).toEqual(before);
    await rosa.delete(added.path);
  });
});
