import {
  judgeNamesSchema,
  rateDetailQuerySchema,
  rateDetailSchema,
  rateListSchema,
  rateQuerySchema,
  sharedRateQuerySchema,
} from '../../src/interfaces/api/grant-rates';
import type { App } from '../interfaces/http';
import { Refusal } from '../services/errors';
import { judgeNames, listRates, rateDetail } from '../services/rates/rate-queries';
import type { Services } from '../services/service-list';

export function grantRateRoutes(app: App, { rates }: Services): void {
  app.get(
    '/grant-rates',
    { schema: { querystring: sharedRateQuerySchema, response: { 200: rateListSchema } } },
    async ({ query }) => listRates(await rates.book(), query),
  );

  app.get('/grant-rates/judges', { schema: { response: { 200: judgeNamesSchema } } }, async () =>
    judgeNames(await rates.book()),
  );
}

/** A judge and a country say much about a person. So they come with no account, and in a body, which no proxy logs. */
export function personalRateRoutes(app: App, { rates }: Services): void {
  // A phone's HTTP cache is not encrypted. The app keeps its own copies.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  app.post('/grant-rates', { schema: { body: rateQuerySchema, response: { 200: rateListSchema } } }, async ({ body }) =>
    listRates(await rates.book(), body),
  );

  app.post(
    '/grant-rates/detail',
    { schema: { body: rateDetailQuerySchema, response: { 200: rateDetailSchema } } },
    async ({ body }) => {
      const detail = rateDetail(await rates.book(), body.kind, body.code, body);
      if (!detail) throw new Refusal('not_found', 'There are no figures for this judge or court.');
      return detail;
    },
  );
}
