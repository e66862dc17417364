export interface CalendarEntry {
  title: string;
  location?: string;
  description: string;
  startDate: number;
  endDate: number;
  isAllDay: boolean;
  /** Minutes from the start; negative is before it. */
  alerts: number[];
}

export interface PhoneCalendar {
  /** False where an event is handed over as a file, and is out of reach from then on. */
  keepsEvents: boolean;
  requestAccess(): Promise<boolean>;
  create(entry: CalendarEntry): Promise<string | null>;
  /** The events that the calendar has within a day of this one. */
  eventsAround(day: string): Promise<{ id: string; title: string }[]>;
  remove(id: string): Promise<void>;
}
