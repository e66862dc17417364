import type { CourtAnswer } from './court-answer';
import type { Language } from './language';

export interface PageVisit {
  aNumber: string;
  /** The form's own wording for the nationality, such as `MEXICO (MX)`. */
  nationalityOption: string;
  title: string;
  language: Language;
  words: { answered: string; otherNumber: string; goOn: string };
  /** Gets each answer that came from the court for this number. Says whether the page has done its job. */
  onAnswer(answer: CourtAnswer): Promise<'close' | 'stayOpen'>;
}

/** Shows the court's own page until it is closed. Rejects when it cannot be shown. */
export type VisitCourtPage = (visit: PageVisit) => Promise<void>;
