/** Every time zone of the United States and its territories, with the word for it in the messages. */
export const COURT_ZONES = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'America/Adak': 'aleutian',
  'Pacific/Honolulu': 'hawaii',
  'America/Puerto_Rico': 'atlantic',
  'Pacific/Guam': 'chamorro',
  'Pacific/Pago_Pago': 'samoa',
} as const;
export type CourtZone = keyof typeof COURT_ZONES;

export type HearingType = 'master' | 'individual' | 'custody';
export type HearingMedium = 'inPerson' | 'online';

export interface Hearing {
  /** `2027-06-15`, on the court's calendar. */
  day: string;
  /** `08:30`, on the court's clock. */
  time: string | null;
  zone: CourtZone | null;
  /** An ISO instant. Null while the zone or the time is unknown. */
  at: string | null;
  type: HearingType | null;
  medium: HearingMedium | null;
  /** Only for an online hearing, and only on EOIR's Webex host. */
  link: string | null;
  judge: string | null;
  court: string | null;
  address: string | null;
  phone: string | null;
}

export interface SavedHearing extends Hearing {
  /** `listed` is in the court's last answer, `dropped` was in an earlier one, and `notice` was typed in. */
  source: 'listed' | 'dropped' | 'notice';
  /** What the person decided when the sources disagreed. Only a listed hearing is muted; others are removed. */
  choice?: 'kept' | 'muted';
}

/** `started` lasts from the hour of the hearing until the court's day ends. */
export type HearingPhase = 'coming' | 'started' | 'past';
