import type { Language } from './language';

export const CASE_TYPES = ['unsure', 'removal', 'asylum', 'family', 'workPermit', 'residence', 'other'] as const;
export type CaseType = (typeof CASE_TYPES)[number];

export const REQUEST_STATUSES = ['new', 'contacted', 'closed'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const LONGEST = { name: 100, message: 2000 };

export type ConsultationProblem =
  'noName' | 'noContact' | 'notPhone' | 'notEmail' | 'tooLong' | 'aNumber' | 'noConsent';

/** The form as it was typed. */
export interface ConsultationDraft {
  id: string;
  name: string;
  phone: string;
  email: string;
  language: Language;
  caseType: CaseType;
  message: string;
}
