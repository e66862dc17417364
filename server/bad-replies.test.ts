import fc from 'fast-check';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { afterAll, describe, expect, it } from 'vitest';
import { FCM_REFUSALS } from '../stand-ins/fcm';
import { REFUSALS, statusReply } from '../stand-ins/uscis/replies';
import { spoiltJson } from './testing/bad-input';
import { subscriptionsBody } from './testing/billing-scenes';
import { runs, startCappedReaders } from './testing/capped-readers';
import { EVIDENCE, RECEIVED } from './testing/uscis-scenes';

const read = startCappedReaders();

const ENDLESS = null;
const TOKEN = { access_token: 'token', expires_in: '1799' };
const RECEIPT = 'EAC9999103403';

function* endless() {
  for (;;) yield Buffer.alloc(65_536, ' ');
}

// Plays any outside service: `token` answers its sign-in, and `status` and `body` everything else.
let played;
const service = createServer((request, response) => {
  const { token = JSON.stringify(TOKEN), status = 200, body } = played;
  const isSignIn = request.url.endsWith('token');
  const text = isSignIn ? token : body;
  response.writeHead(isSignIn ? 200 : status, { 'content-type': 'application/json' });
  if (text === ENDLESS) Readable.from(endless()).pipe(response);
  else response.end(text);
}).listen(0, '127.0.0.1');
await once(service, 'listening');
afterAll(() => service.close().closeAllConnections());
const url = `http://127.0.0.1:${service.address().port}`;

const account = {
  project_id: 'project',
  client_email: 'sender@example.org',
  private_key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ type: 'pkcs8', format: 'pem' }),
  token_uri: `${url}/token`,
};
const INPUT = { uscis: [RECEIPT], fcm: [account], revenueCat: [], dataGov: [] };

function play(reader, replies) {
  played = replies;
  return read(reader, url, ...INPUT[reader]);
}

/** The lengths pass a field's limit, come close to a reply's, and pass that too. */
const forSpoilt = (good, check) =>
  fc.assert(fc.asyncProperty(spoiltJson(good, 19_000, 500_000, 1_900_000, 8_000_000), check), runs(80));

describe('USCIS', () => {
  const good = statusReply(RECEIPT, EVIDENCE, [RECEIVED]).body;

  it('gives a status that the phone can show, or a failure', () =>
    forSpoilt(good, async (body) => {
      const { value } = await play('uscis', { body });
      if (value.outcome !== 'found') expect(value).toEqual({ outcome: 'failed', reason: 'malformed reply' });
      else expect(value.status.body).not.toMatch(/(<b>){20}/);
    }));

  it('explains a refusal in a line', () =>
    forSpoilt(REFUSALS.broken.body, async (body) => {
      expect((await play('uscis', { status: 500, body })).value.reason).toMatch(/^500[^]{0,301}$/);
    }));

  it('takes a bad token for an outage', () =>
    forSpoilt(TOKEN, async (token) => {
      const { value } = await play('uscis', { token, body: JSON.stringify(good) });
      expect(['found', 'outage']).toContain(value.outcome);
    }));
});

describe('FCM', () => {
  it('blames a token only when the reply does', () =>
    forSpoilt(FCM_REFUSALS.badPayload.body, async (body) => {
      expect((await play('fcm', { status: 400, body })).value).toMatchObject({ outcome: 'refused' });
    }));

  it('sends, or fails with a reason, whatever the sign-in gives', () =>
    forSpoilt(TOKEN, async (token) => {
      const { value } = await play('fcm', { token, body: '{}' });
      expect(value.reason ?? value.outcome).toMatch(/^(sent|no access token)/);
    }));
});

it('RevenueCat gives dates that the database can store, or a refusal', () =>
  forSpoilt(subscriptionsBody({ ends: 4_000_000_000_000 }), async (body) => {
    const { value, refusal } = await play('revenueCat', { body });
    if (refusal) return void expect(refusal).toContain('unknown shape');
    for (const date of [value.answeredAt, value.endsAt ?? value.answeredAt]) {
      expect(date.toISOString()).toMatch(/^[1-9]\d{3}-/);
    }
  }));

it('data.gov gives a few links, or a refusal', () =>
  forSpoilt({ results: [{ title: 'EOIR Case Data', resources: [{ url: `${url}/a.zip` }] }] }, async (body) => {
    const { value, refusal } = await play('dataGov', { body });
    if (refusal) expect(refusal).toContain('not a list of datasets');
    else expect(value.length).toBeLessThanOrEqual(3);
  }));

it('data.gov is read only as far as a list could sensibly go', async () => {
  expect(await play('dataGov', { body: `{"results": [${'{},'.repeat(600_000)}{}]}` })).toEqual({ value: [] });
});

it.each([
  ['uscis', { body: ENDLESS }, 'malformed reply'],
  ['uscis', { token: ENDLESS }, 'no token'],
  ['fcm', { status: 500, body: ENDLESS }, 'status 500'],
  ['fcm', { token: ENDLESS }, 'no access token'],
  ['revenueCat', { body: ENDLESS }, 'unknown shape'],
  ['dataGov', { body: ENDLESS }, 'not a list of datasets'],
])('%s gives up on a reply without end (%#)', async (reader, replies, reason) => {
  const { value, refusal } = await play(reader, replies);
  expect(refusal ?? value.reason).toContain(reason);
});
