import { z } from 'zod';
import { profileSchema } from './api/profile';

export const savedSessionSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('signedIn'), refreshToken: z.string(), profile: profileSchema }),
  z.object({ state: z.literal('signedOut') }),
  // The server ended it, and the person did not sign out.
  z.object({
    state: z.literal('lost'),
    email: z.string(),
    /** For ending its pushes, and for asking whether the account still exists. 1.0.0 did not keep it. */
    expired: z.object({ refreshToken: z.string(), userId: z.string() }).optional(),
  }),
  // The account is gone, and the person has yet to say what becomes of this phone's cases.
  z.object({ state: z.literal('deleted') }),
]);
export type SavedSession = z.infer<typeof savedSessionSchema>;

export type SessionState = SavedSession['state'] | 'loading';

/** The stored values that leave the phone with the session. */
export const ACCOUNT_VALUES = ['consultationDraft', 'pendingPayment', 'sentLanguage', 'uscisCases'] as const;
export type AccountValue = (typeof ACCOUNT_VALUES)[number];
