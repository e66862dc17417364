import { z } from 'zod';
import { idParams } from '../../src/interfaces/api/fields';
import {
  newUscisCaseSchema,
  uscisCaseChangeSchema,
  uscisCaseDetailSchema,
  uscisCaseSchema,
} from '../../src/interfaces/api/uscis';
import type { App } from '../interfaces/http';
import type { Services } from '../services/service-list';
import { requireSignIn } from './sign-in-guard';

export function uscisRoutes(app: App, services: Services): void {
  const { uscisCases } = services;
  const response = { 200: uscisCaseDetailSchema };
  requireSignIn(app, services);

  app.get('/uscis-cases', { schema: { response: { 200: z.array(uscisCaseSchema) } } }, ({ caller }) =>
    uscisCases.list(caller.userId),
  );

  app.post(
    '/uscis-cases',
    { schema: { body: newUscisCaseSchema, response: { ...response, 201: uscisCaseDetailSchema } } },
    async ({ caller, body }, reply) => {
      const { isNew, detail } = await uscisCases.add(caller.userId, body);
      return reply.code(isNew ? 201 : 200).send(detail);
    },
  );

  app.get('/uscis-cases/:id', { schema: { params: idParams, response } }, ({ caller, params }) =>
    uscisCases.detail(caller.userId, params.id),
  );

  app.patch(
    '/uscis-cases/:id',
    { schema: { params: idParams, body: uscisCaseChangeSchema, response } },
    ({ caller, params, body }) => uscisCases.change(caller.userId, params.id, body),
  );

  app.delete('/uscis-cases/:id', { schema: { params: idParams } }, async ({ caller, params }, reply) => {
    await uscisCases.remove(caller.userId, params.id);
    return reply.code(204).send();
  });
}
