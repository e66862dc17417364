import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { flood, oddText, spoiltJson } from './testing/bad-input';
import { HEAP_CAP, MOST_MS, runs } from './testing/capped-readers';
import { signInAsEditor } from './testing/console-visitor';
import { newDataFolder } from './testing/data-folder';
import { watchRoutes } from './testing/every-route';
import { sampleConsultation } from './testing/sample-library';
import { buildCli } from './testing/server-process';
import { startTestServer, visitor } from './testing/test-server';
import { newReceipt, uscisScenes } from './testing/uscis-scenes';

// This one lists the routes and hosts the stand-ins. The requests go to a process of its own, with a small heap.
const routesOf = watchRoutes();
const [cli, host] = await Promise.all([buildCli(), startTestServer()]);
afterAll(cli.close);
const { url } = await cli.serve({
  ...host.environment,
  DATA_DIR: await newDataFolder(`${host.environment.DATA_DIR}/capped`),
  PORT: '0',
  LOG_LEVEL: 'info',
  NODE_OPTIONS: HEAP_CAP,
});
const calls = visitor(url, host.standInsUrl);

const GOOD_BODIES = {
  '/auth/code': { email: 'rosa@example.org', language: 'es' },
  '/auth/verify': { email: 'rosa@example.org', code: '123456' },
  '/uscis-cases': { label: 'Rosa', receiptNumber: newReceipt(), alertsOn: true },
  '/consultations': sampleConsultation(),
  '/webhooks/revenuecat': { event: { app_user_id: crypto.randomUUID(), aliases: ['a'] } },
};

const anyText = fc.oneof(
  { arbitrary: oddText, weight: 3 },
  fc.constantFrom('es', 'a@example.org', 'IOE0900000002', crypto.randomUUID()),
  flood(['x', '1', '1,', '[', '%'], 3000),
);
const fieldsOf = (schema) => Object.keys(schema?.shape ?? { lang: 1 });
const someFields = (schema, value) =>
  fc.record(Object.fromEntries(fieldsOf(schema).map((field) => [field, value])), { requiredKeys: [] });

function jsonBodies({ url: pattern, schema }) {
  const good = GOOD_BODIES[pattern] ?? Object.fromEntries(fieldsOf(schema?.body).map((field) => [field, 'es']));
  return spoiltJson(good, 50, 15_000, 17_000).map((body) => ({ type: 'application/json', body }));
}

function formBodies({ schema }, good) {
  const value = fc.oneof(anyText, flood(['x', ' ', '\n', '> ', '['], 15_000), flood(['x'], 270_000));
  const fields = fieldsOf(schema?.body).filter((field) => field !== '_csrf');
  const changes = fc.tuple(fc.constantFrom(...fields), value);
  return changes.map(([field, text]) => ({
    type: 'application/x-www-form-urlencoded',
    body: new URLSearchParams({ ...good, [field]: text }).toString(),
  }));
}

// Signing out ends the editor's session, so it comes last.
const routes = routesOf(host.app).toSorted((a, b) => +a.url.endsWith('sign-out') - +b.url.endsWith('sign-out'));
const editor = await signInAsEditor({ url, ...calls });
const [{ id: articleId }] = (await calls.api.get('/articles')).body;
const articleForm = (await editor.open(`/admin/articles/${articleId}`)).fields();

it.each(routes.map((route) => [route.name, route]))('%s answers bad input without a fault', async (_name, route) => {
  const user = await calls.signIn();
  const { id } = await uscisScenes(calls).follow(user);
  const isWebhook = route.url.startsWith('/webhooks');
  const authorization = isWebhook ? host.environment.REVENUECAT_WEBHOOK_AUTHORIZATION : `Bearer ${user.accessToken}`;
  const isForm = /^\/(admin|delete-account)/.test(route.url);
  const goodForm = { ...articleForm, action: 'save', email: user.email, code: '123456', status: 'new' };

  await fc.assert(
    fc.asyncProperty(
      fc.oneof({ arbitrary: fc.constant(isForm ? articleId : id), weight: 2 }, anyText),
      someFields(route.schema?.querystring, anyText),
      isForm ? formBodies(route, goodForm) : jsonBodies(route),
      async (parameter, query, { type, body }) => {
        const path = route.url.replace(/:\w+/g, () => encodeURIComponent(parameter.toWellFormed()));
        const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
          method: route.method,
          redirect: 'manual',
          headers: { authorization, cookie: editor.cookieHeader(), 'content-type': type },
          body: route.method === 'GET' ? undefined : body,
          signal: AbortSignal.timeout(MOST_MS),
        });
        const text = await response.text();
        expect(response.status).toBeLessThan(500);
        // Otherwise the input never came as far as the route's own code.
        if (isForm && !route.url.endsWith('sign-out')) expect([401, 403]).not.toContain(response.status);
        if (!isForm && response.status >= 400) expect(JSON.parse(text).message).toMatch(/^[A-Z].{9,100}$/);
      },
    ),
    runs(30),
  );
});
