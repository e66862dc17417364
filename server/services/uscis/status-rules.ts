import { DateTime } from 'luxon';
import { titlesByAction } from '../../../data/uscis-status-actions.json';
import {
  STATUS_ACTIONS,
  type StatusAction,
  type TimelineStep,
  type UscisEvent,
} from '../../../src/interfaces/api/uscis';
import { foldText } from '../../../src/interfaces/typed-text';
import type { HistoryEntry, UscisStatus } from '../../interfaces/uscis';
import { plainText } from './read-status';

const USCIS_ZONE = 'America/New_York';

// Whole titles only: keywords misfire on "Expedite Request Denied" and its like.
const ACTIONS = new Map(
  STATUS_ACTIONS.flatMap((action) => titlesByAction[action].map((title) => [foldText(title), action] as const)),
);

export function actionFor(title: string): StatusAction | null {
  return ACTIONS.get(foldText(title)) ?? null;
}

interface KnownStatus {
  statusTitle: string | null;
  statusDate: string | null;
  history: HistoryEntry[];
}

/** A new title, or the same title with a new opening date. A body with no such date goes by USCIS's history. */
export function isEvent(known: KnownStatus, status: UscisStatus): boolean {
  if (known.statusTitle === null || foldText(known.statusTitle) !== foldText(status.title)) return true;
  if (status.openingDate) return status.openingDate !== known.statusDate;
  const knownDays = [known.statusDate ?? '', ...known.history.map(({ date }) => date)];
  return status.history.some(({ date }) => knownDays.every((day) => date > day));
}

/** Oldest first. It keeps the lines that USCIS has since dropped. */
export function mergeHistory(known: HistoryEntry[], fresh: HistoryEntry[]): HistoryEntry[] {
  const merged = new Map<string, HistoryEntry>();
  for (const entry of [...known, ...fresh]) {
    const key = `${entry.date} ${foldText(entry.text)}`;
    merged.set(key, { ...entry, textEs: entry.textEs ?? merged.get(key)?.textEs ?? null });
  }
  return [...merged.values()].sort((a, b) => a.date.localeCompare(b.date));
}

/** USCIS's history line for a status opens with the same words as that status's body. */
function retells(entry: HistoryEntry, event: UscisEvent): boolean {
  if (entry.date !== event.statusDate) return false;
  const opening = foldText(entry.text).split(' ').slice(0, 5).join(' ').replace(/\W+$/, '');
  return foldText(`${event.title} ${plainText(event.body)}`).includes(opening);
}

/** Our events, given newest first, and the steps that came and went between two checks. Newest first. */
export function buildTimeline(events: UscisEvent[], history: HistoryEntry[]): TimelineStep[] {
  const ours = events.map(({ id, title, titleEs, statusDate, seenAt }) => ({
    date: statusDate ?? DateTime.fromISO(seenAt, { zone: USCIS_ZONE }).toFormat('yyyy-MM-dd'),
    text: title,
    textEs: titleEs,
    eventId: id,
  }));
  const theirs = history
    .filter((entry) => !events.some((event) => retells(entry, event)))
    .map((entry) => ({ ...entry, eventId: null }))
    .reverse();
  return [...ours, ...theirs].sort((a, b) => b.date.localeCompare(a.date));
}
