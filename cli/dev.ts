// `npm run dev`: the demo, with the app served from its source. It is no part of the installed command.
import { createServer } from 'vite';
import { runDemo } from './commands/demo';

await runDemo(async (scope) => {
  const vite = await createServer({ mode: 'demo', server: { middlewareMode: true, ws: { server: scope.server } } });
  scope.get('/*', { schema: { hide: true } }, (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
  // Its sockets would keep the server from closing.
  scope.addHook('preClose', () => vite.close());
});
