import { DateTime } from 'luxon';
import type { TimelineStep, UscisEvent } from '../../../src/interfaces/api/uscis';
import { foldText } from '../../../src/interfaces/typed-text';
import type { HistoryEntry } from '../../interfaces/uscis';
import { plainText } from './read-status';
import { isDated } from './status-rules';

const USCIS_ZONE = 'America/New_York';
const FILLERS = new Set('your case form that this have been were with will from uscis receipt number'.split(' '));
/** Such as "Form I-485, Application to Register Permanent Residence or Adjust Status". Any step may name it. */
const FORM_NAME = /\bForm [A-Z]+-\d+\w*(?:, [A-Z][^.,]*)?/g;

function tellingWords(text: string): string[] {
  const words: string[] = foldText(text.replace(FORM_NAME, '')).match(/[a-z]{4,}/g) ?? [];
  return words.filter((word) => !FILLERS.has(word));
}

/** USCIS's history line for a status has mostly the words of that status's title and first sentence. */
function retelling({ title, body }: UscisEvent): (entry: HistoryEntry) => boolean {
  const told = new Set(tellingWords(`${title}. ${plainText(body).split('. ')[0]}`));
  return ({ text }) => {
    const words = tellingWords(text.split('. ')[0] ?? '');
    return words.filter((word) => told.has(word)).length > words.length / 2;
  };
}

const asStep = (entry: HistoryEntry): TimelineStep => ({ ...entry, eventId: null });
const seenDay = ({ seenAt }: UscisEvent) => DateTime.fromISO(seenAt, { zone: USCIS_ZONE }).toFormat('yyyy-MM-dd');

/** Merges our events (newest first) with USCIS's history (oldest first). The current status is on top. */
export function buildTimeline(events: UscisEvent[], history: HistoryEntry[]): TimelineStep[] {
  let untold = history.toReversed();
  const ours: TimelineStep[] = [];

  for (const [at, event] of events.entries()) {
    // A status with no day of its own came after the one before it, and before the next.
    const ownDay = isDated(event.body) ? event.statusDate : null;
    const earliest = ownDay ?? events[at + 1]?.statusDate ?? '';
    const latest = ownDay ?? ours.at(-1)?.date ?? '9999';
    const near = untold.filter(({ date }) => date >= earliest && date <= latest);
    const line = near.length > 0 ? near.find(retelling(event)) : undefined;
    untold = untold.filter((entry) => entry !== line);

    const day = line?.date ?? event.statusDate ?? seenDay(event);
    ours.push({ date: day < latest ? day : latest, text: event.title, textEs: event.titleEs, eventId: event.id });
  }

  // Our events keep the order in which they came, even where USCIS's dates do not.
  const steps = ours.slice(0, 1);
  for (const step of ours.slice(1)) {
    const later = untold.filter(({ date }) => date > step.date);
    untold = untold.slice(later.length);
    steps.push(...later.map(asStep), step);
  }
  return [...steps, ...untold.map(asStep)];
}
