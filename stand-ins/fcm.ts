import { jwtVerify } from 'jose';
import { generateKeyPair, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { z } from 'zod';
import { createFaults } from './faults';
import { messageSchema } from './fcm-message';
import { html } from './html';
import { replySchema, type Reply, type StandInSetup } from './stand-in';

const PROJECT = 'demo-tracker';
const SENDER = `sender@${PROJECT}.example.org`;
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const SHOWN = 5;

function refusal(code: number, status: string, message: string, errorCode?: string): Reply {
  const details = errorCode && [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status: code, body: { error: { code, message, status, details } } };
}

export const FCM_REFUSALS = {
  badToken: refusal(
    400,
    'INVALID_ARGUMENT',
    'The registration token is not a valid FCM registration token',
    'INVALID_ARGUMENT',
  ),
  badPayload: refusal(400, 'INVALID_ARGUMENT', "Invalid value at 'message'", 'INVALID_ARGUMENT'),
  badCredential: refusal(401, 'UNAUTHENTICATED', 'Request had invalid authentication credentials.'),
  badAppleKey: refusal(401, 'UNAUTHENTICATED', 'Auth error from APNS.', 'THIRD_PARTY_AUTH_ERROR'),
  otherSender: refusal(403, 'PERMISSION_DENIED', 'SenderId mismatch', 'SENDER_ID_MISMATCH'),
  unregistered: refusal(404, 'NOT_FOUND', 'Requested entity was not found.', 'UNREGISTERED'),
  tooMany: refusal(429, 'RESOURCE_EXHAUSTED', 'Quota exceeded.', 'QUOTA_EXCEEDED'),
  broken: refusal(500, 'INTERNAL', 'Internal error encountered.', 'INTERNAL'),
  unavailable: refusal(503, 'UNAVAILABLE', 'The service is currently unavailable.', 'UNAVAILABLE'),
};

const trialSchema = z.object({
  validate_only: z.literal(true),
  message: z.union([messageSchema, z.object({ topic: z.string() })]),
});
const grantSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});

/** Google's token exchange and FCM's HTTP v1 API. */
export const fcmStandIn: StandInSetup = async (app, { url }) => {
  const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  const authorizations = new Set<string | undefined>();
  const pushes: z.infer<typeof messageSchema>[] = [];
  const setReplies = new Map<string, Reply>();
  const fail = createFaults([FCM_REFUSALS.broken, FCM_REFUSALS.unavailable]);
  let failOneIn = 0;
  let attempts = 0;

  app.post('/fcm/token', { schema: { body: grantSchema } }, async ({ body }, reply) => {
    const expected = { issuer: SENDER, audience: 'https://oauth2.googleapis.com/token' };
    const grant = await jwtVerify(body.assertion, publicKey, expected).catch(() => undefined);
    if (grant?.payload.scope !== SCOPE) return reply.code(400).send({ error: 'invalid_grant' });
    const access_token = randomUUID();
    authorizations.add(`Bearer ${access_token}`);
    return { access_token, expires_in: 3599, token_type: 'Bearer' };
  });

  function accept(body: unknown): Reply {
    if (trialSchema.safeParse(body).success)
      return { status: 200, body: { name: `projects/${PROJECT}/messages/fake` } };
    const message = z.object({ message: messageSchema }).safeParse(body).data?.message;
    if (!message) return FCM_REFUSALS.badPayload;
    const setReply = setReplies.get(message.token);
    if (setReply && setReply.status !== 200) return setReply;
    pushes.push(message);
    return { status: 200, body: { name: `projects/${PROJECT}/messages/${pushes.length}` } };
  }

  app.post(`/fcm/v1/projects/${PROJECT}/messages::send`, (request, reply) => {
    attempts++;
    if (fail(reply, failOneIn)) return;
    const isAuthorized = authorizations.has(request.headers.authorization);
    const { status, body } = isAuthorized ? accept(request.body) : FCM_REFUSALS.badCredential;
    reply.code(status).send(body);
  });

  app.get('/control/pushes', () => pushes);
  app.get('/control/fcm-calls', () => ({ attempts }));

  const tokenSchema = { params: z.object({ token: z.string() }), body: replySchema };
  app.put('/control/fcm/:token', { schema: tokenSchema }, ({ params, body }) => {
    setReplies.set(params.token, body);
    return {};
  });

  app.put('/control/fcm-conditions', { schema: { body: z.object({ failOneIn: z.number() }) } }, ({ body }) => {
    failOneIn = body.failOneIn;
    return {};
  });

  const render = () => {
    const newest = pushes.slice(-SHOWN).reverse();
    if (newest.length === 0) return html`<p>None yet. The open app shows its banner with or without a push.</p>`;
    return html`${newest.map(
      ({ notification }) =>
        html`<p class="notice"><strong>${notification?.title}</strong><br />${notification?.body}</p>`,
    )}`;
  };

  const serviceAccount = {
    project_id: PROJECT,
    client_email: SENDER,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/fcm/token`,
  };
  return {
    settings: { FCM_URL: `${url}/fcm`, FCM_SERVICE_ACCOUNT: JSON.stringify(serviceAccount) },
    section: { title: 'Pushes', render },
  };
};
