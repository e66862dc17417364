import type { Profile } from './api/profile';

export type SavedSession =
  | { state: 'signedIn'; refreshToken: string; profile: Profile; deletionAsked?: boolean }
  | { state: 'signedOut' }
  /** The server ended it, and the person did not sign out. */
  | { state: 'lost'; email: string; deletionAsked?: boolean };

export type SessionState = SavedSession['state'] | 'loading';

/** The stored values that leave the phone with the session. */
export const ACCOUNT_VALUES = ['consultationDraft', 'sentLanguage', 'uscisCases'] as const;
export type AccountValue = (typeof ACCOUNT_VALUES)[number];
