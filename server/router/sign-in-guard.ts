import type { App } from '../interfaces/http';
import type { Services } from '../services/service-list';

/** Every route of this scope needs a live session, and finds it in `request.caller`. */
export function requireSignIn(app: App, { sessions }: Services): void {
  app.decorateRequest('caller');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request, reply) => {
    // A phone's HTTP cache is not encrypted, and outlives signing out.
    reply.header('cache-control', 'no-store');
    request.caller = await sessions.identify(request.headers.authorization);
    await sessions.confirm(request.caller);
  });
}
