import { subscribe } from 'node:diagnostics_channel';

/** Call it before the server starts. The list then fills with each route, as "METHOD /pattern", hidden ones too. */
export function watchRoutes() {
  const routes = new Map();
  subscribe('fastify.initialization', ({ fastify }) => {
    routes.set(fastify, []);
    fastify.addHook('onRoute', ({ method, url, schema }) => {
      const methods = [method].flat().filter((one) => one !== 'HEAD' && one !== 'OPTIONS');
      routes.get(fastify).push(...methods.map((one) => ({ name: `${one} ${url}`, method: one, url, schema })));
    });
  });
  return (app) => routes.get(app);
}
