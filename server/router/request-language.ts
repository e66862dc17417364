import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { languageField } from '../../src/interfaces/api/fields';
import type { Language } from '../../src/interfaces/language';

const chosen = z.object({ lang: languageField });

/** `?lang=`, or else the first of our languages that the browser lists, or else Spanish. */
export function requestLanguage(request: FastifyRequest): Language {
  const listed = /\b(es|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[1]?.toLowerCase();
  return chosen.safeParse(request.query).data?.lang ?? (listed === 'en' ? 'en' : 'es');
}
