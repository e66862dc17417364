import type { z } from 'zod';
import { uscisCaseDetailSchema } from './api/uscis';

/** A case as the phone keeps it. The timeline is there once the case has been opened. */
export const keptUscisCaseSchema = uscisCaseDetailSchema.omit({ events: true }).partial({ timeline: true });
export type KeptUscisCase = z.infer<typeof keptUscisCaseSchema>;

/** A stretch of USCIS's message: plain text, or a link's words. */
export interface TextPiece {
  text: string;
  href?: string;
}

export const USCIS_STATUS_PAGE = 'https://egov.uscis.gov/';
export const USCIS_CONTACT_CENTER = '1-800-375-5283';
