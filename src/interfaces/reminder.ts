import type { AgendaItem } from './agenda';
import type { NotificationTarget } from './routes';

const HOUR = 60;
const DAY = 24 * HOUR;

/** In minutes before the hearing. */
export const OFFSET_CHOICES = [30 * DAY, 14 * DAY, 7 * DAY, 3 * DAY, DAY, 4 * HOUR, 2 * HOUR, HOUR];
export const DEFAULT_OFFSETS = [7 * DAY, DAY, 2 * HOUR];

export type PlannedReminder = { kind: 'item'; at: number; item: AgendaItem } | { kind: 'check'; at: number };

export interface PhoneNotification {
  id: number;
  title: string;
  body: string;
  /** An instant, or a weekly time on the phone's clock, where weekday 1 is Monday. */
  when: number | { weekday: number; hour: number };
  target: NotificationTarget;
}

/** Whether reminders will come, or else why not. */
export type ReminderHealth = 'ready' | 'notAsked' | 'denied' | 'inexact' | 'failed' | 'needsPhone';

export interface Notifier {
  health(): Promise<ReminderHealth>;
  /** Shows the phone's own question or settings page for what is missing. */
  askForWhatIsMissing(health: ReminderHealth): Promise<void>;
  schedule(notifications: PhoneNotification[], channelName: string): Promise<void>;
  pending(): Promise<{ id: number; body: string; target?: NotificationTarget }[]>;
  cancel(ids: number[]): Promise<void>;
  onTap(listener: (target: NotificationTarget) => void): void;
}
