import { z } from 'zod';
import { profileSchema } from './api/profile';

const deletionAsked = z.boolean().optional();

export const savedSessionSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('signedIn'), refreshToken: z.string(), profile: profileSchema, deletionAsked }),
  z.object({ state: z.literal('signedOut') }),
  // The server ended it, and the person did not sign out.
  z.object({ state: z.literal('lost'), email: z.string(), deletionAsked }),
]);
export type SavedSession = z.infer<typeof savedSessionSchema>;

export type SessionState = SavedSession['state'] | 'loading';

/** The stored values that leave the phone with the session. */
export const ACCOUNT_VALUES = ['consultationDraft', 'sentLanguage', 'uscisCases'] as const;
export type AccountValue = (typeof ACCOUNT_VALUES)[number];
