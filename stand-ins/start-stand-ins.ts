import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { App } from '../server/interfaces/http';
import type { Environment } from '../server/interfaces/settings';
import { listen } from '../server/services/listen';
import { controlPage } from './control-page';
import type { StandIn, StandInContext } from './stand-in';
import { STAND_INS } from './stand-in-list';

export const LOOPBACK = '127.0.0.1';
const LOCAL_ORIGIN = /^(https?|capacitor):\/\/((acis\.)?localhost|127\.0\.0\.1)(:\d+)?$/;

export async function startStandIns(port: number, given: Omit<StandInContext, 'url'>) {
  const context = { ...given, url: `http://${LOOPBACK}:${port}` };
  const app: App = fastify({ forceCloseConnections: true }).withTypeProvider();
  app.setValidatorCompiler(validatorCompiler);
  await app.register(cors, { origin: LOCAL_ORIGIN, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  await app.register(formBody);

  const standIns: StandIn[] = [];
  for (const setUp of STAND_INS) {
    await app.register(async (scope: App) => {
      standIns.push(await setUp(scope, context));
    });
  }
  app.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(controlPage(standIns, given.serverUrl)),
  );

  await listen(app, LOOPBACK, port).catch(async (error: unknown) => {
    await app.close();
    throw error;
  });
  const settings = standIns.reduce<Environment>((all, standIn) => ({ ...all, ...standIn.settings }), {});
  return { url: context.url, settings, close: () => app.close() };
}
