import {
  judgeNamesSchema,
  rateDetailSchema,
  rateListSchema,
  rateQuerySchema,
  rateSubjectParamsSchema,
} from '../../src/interfaces/api/grant-rates';
import type { App } from '../interfaces/http';
import { Refusal } from '../services/errors';
import { judgeNames, listRates, rateDetail } from '../services/rates/rate-queries';
import type { Services } from '../services/service-list';

/** A judge and a country say much about a person, so these routes take no account. */
export function grantRateRoutes(app: App, { rates }: Services): void {
  // A phone's HTTP cache is not encrypted. The app keeps its own copies.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  app.get(
    '/grant-rates',
    { schema: { querystring: rateQuerySchema, response: { 200: rateListSchema } } },
    async ({ query }) => listRates(await rates.book(), query),
  );

  app.get('/grant-rates/judges', { schema: { response: { 200: judgeNamesSchema } } }, async () =>
    judgeNames(await rates.book()),
  );

  app.get(
    '/grant-rates/:kind/:code',
    { schema: { params: rateSubjectParamsSchema, querystring: rateQuerySchema, response: { 200: rateDetailSchema } } },
    async ({ params, query }) => {
      const detail = rateDetail(await rates.book(), params.kind, params.code, query);
      if (!detail) throw new Refusal('not_found', 'There are no figures for this judge or court.');
      return detail;
    },
  );
}
