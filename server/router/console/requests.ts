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
      deleted: query.deleted,
      previous: newerThan && `?status=${status}&newerThan=${newerThan}`,
      next: olderThan && `?status=${status}&olderThan=${olderThan}`,
    });
  });

  for (const [path, template] of [
    ['/admin/requests/:id', 'request'],
    ['/admin/requests/:id/delete', 'delete-request'],
  ] as const) {
    app.get(path, { schema: { params: idParams } }, async ({ params }, reply) => {
      const row = await requestDesk.find(params.id);
      if (!row) throw new Refusal('not_found', 'There is no such request.');
      return reply.consolePage(template, { row });
    });
  }

  app.post('/admin/requests/:id/delete', { schema: { params: idParams } }, async ({ params }, reply) => {
    await requestDesk.delete(params.id);
    return reply.redirect('/admin/requests?deleted', 303);
  });

  const body = z.object({ status: z.enum(REQUEST_STATUSES) });
  app.post('/admin/requests/:id', { schema: { params: idParams, body } }, async (request, reply) => {
    await requestDesk.mark(request.params.id, request.body.status);
    return reply.redirect(`/admin/requests/${request.params.id}`, 303);
  });
}
