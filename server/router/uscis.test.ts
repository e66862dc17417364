import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { uscisCaseSchema } from '../../src/interfaces/api/uscis';
import { REFUSALS, statusReply } from '../../stand-ins/uscis/replies';
import { startTestServer } from '../testing/test-server';
import { APPROVED, EVIDENCE, newReceipt, RECEIVED, uscisScenes } from '../testing/uscis-scenes';

const server = await startTestServer();
const { signIn, standIns } = server;
const { follow, phone, setStatus, changeStatus, checkNow, callsFor, setPlus } = uscisScenes(server);

const add = (user, receiptNumber, label = 'Rosa') => user.post('/uscis-cases', { label, receiptNumber });

describe('adding', () => {
  it('checks a new receipt at once, and raises no alert for it', async () => {
    const rosa = await phone();
    const added = await follow(rosa, 'IOE0900000001', statusReply('IOE0900000001', EVIDENCE, [RECEIVED]));
    await checkNow();
    expect(added).toMatchObject({
      checkState: 'found',
      statusTitle: 'Request for Additional Evidence Was Sent',
      statusTitleEs: 'Se Envió Una Solicitud De Evidencia Adicional',
      statusDate: '2026-10-06',
      action: 'respond',
      unseenEventId: null,
      alertEventId: null,
      timeline: [{ date: '2026-10-06' }, { date: '2026-03-02', eventId: null }],
    });
    expect(await rosa.pushes()).toEqual([]);
  });

  it('lists exactly what the contract says, which is also what the detail says', async () => {
    const rosa = await signIn();
    expect((await rosa.get('/uscis-cases')).body).toEqual([]);
    const first = await follow(rosa);
    await add(rosa, newReceipt(), '"José" <b>\\ 😀');
    const { body: list, headers } = await rosa.get('/uscis-cases');
    expect(headers.get('content-type')).toContain('application/json');
    expect(headers.get('cache-control')).toBe('no-store');
    expect(z.array(z.strictObject(uscisCaseSchema.shape)).parse(list)).toHaveLength(2);
    expect(first).toMatchObject(list[0]);
    expect(list[1].label).toBe('"José" <b>\\ 😀');
    expect(Math.abs(Date.parse(list[0].lastCheckedAt) - Date.now())).toBeLessThan(30 * 60_000);
  });

  it.each([
    ['ioe-091-234-5678', 'IOE0912345678'],
    ['ABC*123456789', 'ABC*123456789'],
  ])('saves %s as %s, and asks USCIS for just that', async (typed, saved) => {
    await setStatus(saved, RECEIVED);
    const { status, body } = await add(await signIn(), typed);
    expect([status, body.receiptNumber, body.checkState]).toEqual([201, saved, 'found']);
  });

  it.each([
    ['abc123', 'Rosa', { receiptNumber: 'tooShort' }],
    ['IOE0912345678', '  ', { label: 'empty' }],
    ['IOE0912345678', '\u200b\u200e', { label: 'empty' }],
    ['IOE0912345678', 'x'.repeat(61), { label: 'tooLong' }],
    ['IOE0912345678', 'Rosa A# 012-345-678', { label: 'aNumber' }],
    ['IOE0912345678', 'Rosa 0123\u000045678', { label: 'aNumber' }],
  ])('refuses %j labelled %j', async (receipt, label, fields) => {
    const { status, body } = await add(await signIn(), receipt, label);
    expect([status, body.fields]).toEqual([400, fields]);
  });

  it('leads to the saved case when a receipt is added twice, also at the limit', async () => {
    const rosa = await signIn();
    const first = await follow(rosa);
    await Promise.all([follow(rosa), follow(rosa)]);
    const { status, body } = await add(rosa, first.receiptNumber.toLowerCase(), 'Other');
    expect([status, body.id, body.label]).toEqual([200, first.id, 'Rosa']);
  });

  it('keeps three of twenty simultaneous adds', async () => {
    const rosa = await signIn();
    const replies = await Promise.all(Array.from({ length: 20 }, () => add(rosa, newReceipt())));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(3).fill(201), ...Array(17).fill(402)]);
    expect((await rosa.get('/uscis-cases')).body).toHaveLength(3);
  });

  it.each([
    [REFUSALS.notFound, 'notFound'],
    [REFUSALS.empty, 'notFound'],
    [REFUSALS.noRoute, 'pending'],
    [REFUSALS.badReceipt, 'refused'],
    [REFUSALS.broken, 'pending'],
  ])('keeps a case that USCIS does not answer, and alerts when its first status comes', async (reply, checkState) => {
    const rosa = await phone();
    const added = await follow(rosa, newReceipt(), reply);
    expect(added).toMatchObject({ checkState, wasAsked: true, statusTitle: null, lastCheckedAt: null });
    await changeStatus(added.receiptNumber, RECEIVED);
    expect(await rosa.pushes()).toHaveLength(1);
  });
});

describe('editing', () => {
  it('starts a new, quiet history for a new receipt', async () => {
    const rosa = await phone();
    const old = await follow(rosa);
    await changeStatus(old.receiptNumber, EVIDENCE, [RECEIVED]);
    const receiptNumber = newReceipt();
    await setStatus(receiptNumber, APPROVED);

    const { body } = await rosa.patch(old.path, { receiptNumber });
    const callsBefore = await callsFor(old.receiptNumber);
    await checkNow();
    expect(body).toMatchObject({ label: 'Rosa', unseenEventId: null, timeline: [{ text: 'Case Was Approved' }] });
    expect(await rosa.pushes()).toHaveLength(1);
    expect(await callsFor(old.receiptNumber)).toEqual(callsBefore);
  });

  it('keeps the history when the same receipt is sent with a new label', async () => {
    const rosa = await signIn();
    const { path, receiptNumber, events } = await follow(rosa);
    const { body } = await rosa.patch(path, { label: 'Mamá', receiptNumber: receiptNumber.toLowerCase() });
    expect(body).toMatchObject({ label: 'Mamá', events });
  });

  it('names the other case when a receipt is taken', async () => {
    const rosa = await signIn();
    const [first, second] = [await follow(rosa), await follow(rosa)];
    const { status, body } = await rosa.patch(second.path, { receiptNumber: first.receiptNumber });
    expect([status, body.caseId]).toEqual([409, first.id]);
  });

  it('goes on checking a receipt for one follower when another removes it', async () => {
    const [rosa, luis] = [await signIn(), await signIn()];
    const hers = await follow(rosa);
    const his = await follow(luis, hers.receiptNumber);
    expect((await rosa.delete(hers.path)).status).toBe(204);
    await changeStatus(hers.receiptNumber, APPROVED);
    expect([(await hers.read()).code, (await his.read()).statusTitle]).toEqual(['not_found', 'Case Was Approved']);
  });

  it('survives accounts that add, swap and remove the same receipts at once', async () => {
    const [one, two] = [newReceipt(), newReceipt()];
    await Promise.all([setStatus(one, RECEIVED), setStatus(two, RECEIVED)]);
    const churn = async (from, to) => {
      const user = await signIn();
      const statuses = [];
      for (let round = 0; round < 5; round++) {
        const { status, body } = await add(user, from);
        const path = `/uscis-cases/${body.id}`;
        statuses.push(status, (await user.patch(path, { receiptNumber: to })).status, (await user.delete(path)).status);
      }
      return statuses;
    };
    const statuses = await Promise.all([churn(one, two), churn(two, one), churn(one, two), churn(two, one)]);
    expect(new Set(statuses.flat())).toEqual(new Set([201, 200, 204]));
  });
});

describe('after Plus lapses', () => {
  it('checks only the oldest three, and says since when the others are paused', async () => {
    const [rosa, luis] = [await signIn(), await signIn()];
    await setPlus(rosa, 30);
    const cases = [];
    for (let count = 0; count < 5; count++) cases.push(await follow(rosa));
    const shared = await follow(luis, cases[3].receiptNumber);
    const lapsedAt = (await setPlus(rosa, 0)).toISOString();

    for (const { receiptNumber } of cases) await setStatus(receiptNumber, APPROVED);
    await checkNow();
    const states = async () => (await rosa.get('/uscis-cases')).body.map((one) => [one.statusDate, one.pausedSince]);
    const [checked, paused] = [
      [APPROVED[1], null],
      [RECEIVED[1], lapsedAt],
    ];
    expect(await states()).toEqual([checked, checked, checked, paused, paused]);
    expect((await shared.read()).statusDate).toBe(APPROVED[1]);
    expect(await callsFor(cases[4].receiptNumber)).toHaveLength(1);

    await rosa.delete(cases[0].path);
    await server.jobs.runNow('uscis-checks');
    expect(await states()).toEqual([checked, checked, checked, paused]);

    await setPlus(rosa, 30);
    await checkNow();
    expect(await states()).toEqual([checked, checked, checked, checked]);
  });
});

describe('the demo', () => {
  it('answers for its samples, and invents nothing for any other receipt', async () => {
    const { body: samples } = await standIns.get('/samples/uscis');
    const states = [];
    for (const { receiptNumber } of [...samples, { receiptNumber: 'MSC2191080000' }]) {
      states.push((await add(await signIn(), receiptNumber)).body.checkState);
    }
    expect(states).toEqual(['found', 'found', 'found', 'notFound', 'pending']);
  });

  it('changes a sample from the control page', async () => {
    const rosa = await phone();
    await add(rosa, 'EAC9999103400');
    expect((await standIns.get('/')).body).toContain('/control/uscis/EAC9999103400/step');
    await standIns.post('/control/uscis/EAC9999103400/step', { step: 'interview' });
    expect((await rosa.get('/uscis-cases')).body).toMatchObject([{ action: 'attend' }]);
    expect(await rosa.pushes()).toHaveLength(1);
  });
});
