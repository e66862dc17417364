import helmet from '@fastify/helmet';
import fastify from 'fastify';

/** Helmet's headers, asked for once. Its plugin would work them out again for every request. */
export async function securityHeaders() {
  const probe = fastify();
  await probe.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  probe.get('/', (_request, reply) => reply.code(204).send());
  const { date, connection, ...headers } = (await probe.inject('/')).headers;
  return headers;
}
