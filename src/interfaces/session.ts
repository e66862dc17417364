import type { Profile } from './api/profile';

export type SavedSession =
  | { state: 'signedIn'; refreshToken: string; profile: Profile }
  | { state: 'signedOut' }
  /** The server ended it, and the person did not ask for that. */
  | { state: 'lost'; email: string };

export type SessionState = SavedSession['state'] | 'loading';

/** The stored values that leave the phone with the session. */
export const ACCOUNT_VALUES = ['uscisCases', 'consultationDraft'] as const;
export type AccountValue = (typeof ACCOUNT_VALUES)[number];
