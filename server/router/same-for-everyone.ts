import etag from '@fastify/etag';
import type { App, Routes } from '../interfaces/http';

/** For routes whose replies tell nothing of who asks. A cache may keep them, and asks each time whether they changed. */
export function sameForEveryone<Services>(routes: Routes<Services>): Routes<Services> {
  return async (app: App, services) => {
    // Weak, because one tag stands for the compressed and the plain reply.
    await app.register(etag, { weak: true });
    app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-cache'));
    await routes(app, services);
  };
}
