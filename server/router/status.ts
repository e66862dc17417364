import { z } from 'zod';
import { featuresSchema } from '../../src/interfaces/api/profile';
import type { App } from '../interfaces/http';
import { createHealthCheck } from '../services/database/health';
import { Refusal } from '../services/errors';
import type { Services } from '../services/service-list';

export function healthRoutes(app: App, { query, log }: Services): void {
  const checkHealth = createHealthCheck(query);

  app.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async (_, reply) => {
    reply.header('cache-control', 'no-store');
    await checkHealth().catch((err: unknown) => {
      log.error({ err }, 'database takes no writes');
      throw new Refusal('unavailable', 'The database takes no writes.');
    });
    return { status: 'ok' as const };
  });
}

export function statusRoutes(app: App, { settings, consultations }: Services): void {
  app.get('/features', { schema: { response: { 200: featuresSchema } } }, () => ({
    liveStatus: settings.USCIS_URL !== undefined,
    push: settings.FCM_SERVICE_ACCOUNT !== undefined,
    consultations: consultations.terms().contactName !== null,
    operator: { name: settings.OPERATOR_NAME, contact: settings.OPERATOR_CONTACT },
  }));

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
