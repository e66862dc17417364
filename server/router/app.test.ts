import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { apiErrorSchema } from '../../src/interfaces/api/errors';
import { FCM_REFUSALS } from '../../stand-ins/fcm';
import { client, newEmail, startTestServer } from '../testing/test-server';
import { APPROVED, newReceipt, uscisScenes } from '../testing/uscis-scenes';

const server = await startTestServer();
const { api, db, url, standIns, lastCode, logLines } = server;
const { follow, phone, changeStatus } = uscisScenes(server);

const bare = await startTestServer({
  USCIS_URL: '',
  USCIS_CLIENT_ID: '',
  USCIS_CLIENT_SECRET: '',
  FCM_SERVICE_ACCOUNT: '',
  REQUESTS_PER_IP_PER_MINUTE: '20',
  CODES_PER_IP_PER_HOUR: '3',
});

async function send(method, path, body, headers = {}) {
  const response = await fetch(url + path, {
    method,
    body,
    redirect: 'manual',
    headers: { 'content-type': 'application/json', ...headers },
  });
  return { status: response.status, text: await response.text() };
}

it.each(['/health', '/delete-account', '/nothing'])('sends security headers with %s', async (path) => {
  const { headers } = await api.get(path);
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

it.each(['/articles', '/openapi.json', '/privacy'])(
  'compresses %s, and tells when it has not changed',
  async (path) => {
    const { headers } = await api.get(path, undefined, { 'accept-encoding': 'gzip' });
    expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual(['gzip', 'no-cache']);
    expect((await api.get(path, undefined, { 'if-none-match': headers.get('etag') })).status).toBe(304);
    expect((await api.get(path, undefined, { 'if-none-match': 'W/"older"' })).status).toBe(200);
  },
);

it("lets no cache keep an account's replies", async () => {
  const { headers } = await (await server.signIn()).get('/profile');
  expect([headers.get('etag'), headers.get('cache-control')]).toEqual([null, 'no-store']);
});

it('describes its API', async () => {
  const { body } = await api.get('/openapi.json');
  const { get, post } = body.paths['/uscis-cases'];
  expect(get.security).toEqual([{ bearer: [] }]);
  expect(get.responses[200].content['application/json'].schema.items.properties).toHaveProperty('statusTitle');
  expect(post.requestBody.content['application/json'].schema.required).toEqual(['label', 'receiptNumber']);
});

it.each([
  ['capacitor://localhost', true],
  ['https://localhost', true],
  ['https://example.org', false],
])('decides whether %s may call it', async (origin, isAllowed) => {
  const { headers } = await fetch(`${url}/uscis-cases/1`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PATCH' },
  });
  expect(headers.get('access-control-allow-origin')).toBe(isAllowed ? origin : null);
  expect(headers.get('access-control-allow-methods')).toContain('PATCH');
});

it('runs without USCIS and FCM keys, and says so', async () => {
  expect((await api.get('/features')).body).toEqual({
    liveStatus: true,
    push: true,
    consultations: true,
    operator: { name: 'Demo Operator', contact: 'privacy@example.org' },
  });
  expect((await bare.api.get('/features')).body).toMatchObject({ liveStatus: false, push: false });
  const added = await uscisScenes(bare).follow(await bare.signIn());
  await bare.standIns.post('/control/check-now');
  expect((await added.read()).checkState).toBe('pending');
  expect((await bare.standIns.get('/control/uscis-calls')).body).toEqual([]);
});

it.each([
  ['requests', '192.0.2.1', 20, (caller) => caller.get('/features')],
  ['codes', '192.0.2.2', 3, (caller) => caller.post('/auth/code', { email: newEmail() })],
])('limits the %s of each address behind its proxy', async (_name, address, limit, call) => {
  const from = (ip) => client(bare.url, { 'x-forwarded-for': ip });
  const replies = await Promise.all(Array.from({ length: limit + 2 }, () => call(from(address))));
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused.map(({ headers }) => Number(headers.get('retry-after')) > 0)).toEqual([true, true]);
  expect((await call(from('192.0.2.99'))).status).toBe(200);
});

describe('bad input', () => {
  it.each([
    ['cut-off JSON', '/auth/code', '{"email": "rosa@', {}, 'invalid_input'],
    ['no body', '/auth/code', '', {}, 'invalid_input'],
    ['deep nesting', '/auth/code', '['.repeat(8000) + ']'.repeat(8000), {}, 'invalid_input'],
    ['a prototype', '/auth/code', '{"email": "a@example.org", "__proto__": {}}', {}, 'invalid_input'],
    ['a large body', '/auth/code', JSON.stringify({ email: 'x'.repeat(17_000) }), {}, 'too_large'],
    ['another type', '/auth/code', 'email=rosa', { 'content-type': 'text/plain' }, 'unsupported_type'],
    ['a broken address', '/uscis-cases/%E0%A4%A', '{}', {}, 'invalid_input'],
    ['an unknown address', '/rosa', '{}', {}, 'not_found'],
  ])('%s is refused in the one shape, which does not repeat it', async (_name, path, body, headers, code) => {
    const { text } = await send('POST', path, body, headers);
    expect(apiErrorSchema.parse(JSON.parse(text)).code).toBe(code);
    expect(text).not.toContain('rosa');
  });
});

it('logs no receipt, address, code, token or label, also when things fail', async () => {
  const rosa = await phone();
  const code = await lastCode(rosa.email);
  const added = await follow(rosa);
  const [unknown, unsaved] = [newReceipt(), newReceipt()];
  await follow(rosa, unknown, { status: 500, body: { message: `No answer for ${unknown}` } });
  await standIns.put(`/control/fcm/${rosa.token}`, FCM_REFUSALS.broken);
  await changeStatus(added.receiptNumber, APPROVED);
  await rosa.get(`/uscis-cases/${added.receiptNumber}?email=${rosa.email}`);
  await rosa.get(`/${added.receiptNumber}`);
  await send('POST', '/auth/refresh', `{"refreshToken": ${rosa.refreshToken}}`);
  await db.execute(sql`alter table uscis_cases add constraint refuses check (false) not valid`);
  const failed = await rosa.post('/uscis-cases', { label: 'Secreta\n    at Secreta:1:1', receiptNumber: unsaved });
  await db.execute(sql`alter table uscis_cases drop constraint refuses`);

  const lines = logLines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 }));
  const written = JSON.stringify([lines, failed.body]);
  for (const told of ['"constraint":"refuses"', '"route":"/uscis-cases/:id"', 'No answer for', 'push not sent']) {
    expect(written).toContain(told);
  }
  const receipts = [added.receiptNumber, unknown, unsaved].map((receipt) => receipt.slice(3));
  for (const secret of [...receipts, rosa.email, code, rosa.accessToken, rosa.refreshToken, rosa.token, 'Secreta']) {
    expect(written).not.toContain(secret);
  }
});
