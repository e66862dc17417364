import { z } from 'zod';
import { idParams } from '../../../src/interfaces/api/fields';
import { REQUEST_STATUSES } from '../../../src/interfaces/consultation';
import { requestListQuery } from '../../interfaces/console';
import type { App } from '../../interfaces/http';
import { Refusal } from '../../services/errors';
import type { Services } from '../../services/service-list';

export function requestPages(app: App, { requestDesk }: Services): void {
  app.get('/admin/requests', { schema: { querystring: requestListQuery } }, async ({ query }, reply) => {
    const { rows, newerThan, olderThan } = await requestDesk.list(query);
    const { status } = query;
    return reply.consolePage('requests', {
      rows,
      status,
      previous: newerThan && `?status=${status}&newerThan=${newerThan}`,
      next: olderThan && `?status=${status}&olderThan=${olderThan}`,
    });
  });

  app.get('/admin/requests/:id', { schema: { params: idParams } }, async ({ params }, reply) => {
    const row = await requestDesk.find(params.id);
    if (!row) throw new Refusal('not_found', 'There is no such request.');
    return reply.consolePage('request', { row });
  });

  const body = z.object({ status: z.enum(REQUEST_STATUSES) });
  app.post('/admin/requests/:id', { schema: { params: idParams, body } }, async (request, reply) => {
    await requestDesk.mark(request.params.id, request.body.status);
    return reply.redirect(`/admin/requests/${request.params.id}`, 303);
  });
}
