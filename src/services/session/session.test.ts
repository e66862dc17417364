import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { callWithAccount } from '@/services/api/client';
import { aCase } from '@/services/court-cases/testing/cases';
import { useHttp } from '@/services/http/send';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { accountCache } from './account-cache';
import { useSession } from './session';

const aProfile = (email) => ({
  userId: crypto.randomUUID(),
  email,
  language: 'en',
  uscisAlerts: true,
  isPlus: false,
  plusUntil: null,
  createdAt: '2031-01-01T00:00:00.000Z',
});
const cache = accountCache('sentLanguage', z.string());
const answerWith = (status, code) => (useHttp().fetch = async () => Response.json({ code, message: '' }, { status }));
let phone;

async function stateAfterRestart() {
  await phone.launch();
  await useSession().load();
  return useSession().state;
}

beforeEach(async () => {
  phone = await phoneWith({ cases: [aCase()] });
  await useSession().begin('first', aProfile('rosa@example.org'));
  await cache.write('es');
});

it('outlives a restart and a server that is down', async () => {
  answerWith(503, 'internal');
  await expect(callWithAccount({ path: '/profile' })).rejects.toMatchObject({ kind: 'serverFault' });
  expect([await stateAfterRestart(), await cache.read()]).toEqual(['signedIn', 'es']);
});

it("is lost when the server refuses it, with the account's copies but no court case", async () => {
  answerWith(401, 'unauthorized');
  await expect(callWithAccount({ path: '/profile' })).rejects.toMatchObject({ kind: 'signedOut' });
  expect(await stateAfterRestart()).toBe('lost');
  expect(phone.select('SELECT kind FROM records').map(({ kind }) => kind)).toEqual(['courtCase', 'session']);
});

it("is not ended by the late refusal of an earlier one, and never gets that one's copies", async () => {
  await useSession().begin('second', aProfile('marco@example.org'));
  await useSession().lose('first');
  expect([useSession().profile.email, await cache.read()]).toEqual(['marco@example.org', null]);
});

it('stays when signing out cannot be stored', async () => {
  phone.isDiskFull = true;
  await expect(useSession().end()).rejects.toThrow('full');
  expect(useSession().state).toBe('signedIn');
});

it('reads as signed out when its record is damaged', async () => {
  phone.select("UPDATE records SET body = '{}' WHERE kind = 'session'");
  expect(await stateAfterRestart()).toBe('signedOut');
});
