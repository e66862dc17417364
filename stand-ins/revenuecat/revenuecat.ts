import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { App } from '../../server/interfaces/http';
import { replySchema, type Reply, type StandInSetup } from '../stand-in';
import { controlRoutes, controlSection } from './controls';
import { subscriberReply } from './customers';
import { createLedger } from './ledger';
import { storeRoutes } from './store';

const params = z.object({ id: z.string() });

/** RevenueCat's REST API and webhooks, with a store behind them. */
export const revenueCatStandIn: StandInSetup = async (app, context) => {
  const ledger = createLedger(context);
  const secretKey = `sk_${randomBytes(16).toString('hex')}`;
  const setReplies = new Map<string, Reply>();

  await app.register((api: App, _options, done) => {
    api.addHook('onRequest', async (request, response) => {
      if (request.headers.authorization !== `Bearer ${secretKey}`) {
        return response.code(401).send({ code: 7225, message: 'Invalid API Key.' });
      }
      const set = setReplies.get(params.parse(request.params).id);
      return set && response.code(set.status).send(set.body);
    });

    api.get('/v1/subscribers/:id', { schema: { params } }, ({ params: { id } }, response) =>
      response.code(ledger.customers.get(id) ? 200 : 201).send(subscriberReply(id, ledger.meet(id), Date.now())),
    );

    api.delete('/v1/subscribers/:id', { schema: { params } }, ({ params: { id } }) => {
      ledger.customers.set(id, undefined);
      return { app_user_id: id, deleted: true };
    });
    done();
  });

  // For tests: a fixed reply of the API for one customer, and webhooks that never arrive.
  app.put(
    '/control/revenuecat/:id',
    { schema: { params, body: replySchema.nullable() } },
    ({ params: { id }, body }) => {
      if (body) setReplies.set(id, body);
      else setReplies.delete(id);
      return {};
    },
  );
  app.put('/control/webhooks', { schema: { body: z.object({ areLost: z.boolean() }) } }, ({ body }) => {
    ledger.losesWebhooks = body.areLost;
    return {};
  });

  storeRoutes(app, ledger);
  controlRoutes(app, ledger);

  return {
    settings: {
      REVENUECAT_URL: context.url,
      REVENUECAT_SECRET_KEY: secretKey,
      REVENUECAT_WEBHOOK_AUTHORIZATION: ledger.authorization,
    },
    section: { title: 'Subscriptions', render: () => controlSection(ledger) },
  };
};
