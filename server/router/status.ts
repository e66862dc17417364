import { z } from 'zod';
import { featuresSchema } from '../../src/interfaces/api/profile';
import type { App } from '../interfaces/http';
import type { Services } from '../services/service-list';

export function statusRoutes(app: App, { query, settings }: Services): void {
  app.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async () => {
    await query({ text: 'select 1' });
    return { status: 'ok' as const };
  });

  app.get('/features', { schema: { response: { 200: featuresSchema } } }, () => ({
    liveStatus: settings.USCIS_URL !== undefined,
    push: settings.FCM_SERVICE_ACCOUNT !== undefined,
  }));

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
