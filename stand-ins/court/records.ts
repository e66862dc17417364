import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import nationalities from '../../data/nationalities.json';
import { savedMap } from '../saved-map';
import { REFUSALS, type CourtAnswer } from './answers';
import { HEARING_MOVES, type HearingMove } from './hearing-moves';
import { sampleCases, type CourtReply } from './samples';

/** What a request without a CAPTCHA token gets. The real site gives `captcha`, or its gateway `blockPage`. */
export const DIRECT_REPLIES = ['answer', 'captcha', 'blockPage'] as const;

export interface Lookup {
  aNumber: string;
  nationality: string;
  token: string | undefined;
}

const UNKNOWN_NUMBER = { status: 503, body: { message: 'The demo cannot reach the court' } };

const hasHearing = (body: unknown): body is CourtAnswer =>
  typeof (body as Partial<CourtAnswer> | null)?.Schedule?.AdjDate === 'string';

const moved = (reply: CourtReply, move: HearingMove): CourtReply =>
  hasHearing(reply.body) ? { ...reply, body: HEARING_MOVES[move](reply.body) } : reply;

/** The samples are dated afresh before their first hearing comes. */
const SAMPLES_LAST = { weeks: 6 };

/** A demo that is restarted must not see changes that nobody made. */
function samplesDay(dataDir: string) {
  const saved = savedMap<string>(dataDir, 'court-day');
  const savedDay = DateTime.fromISO(saved.get('day') ?? '', { zone: 'utc' });
  const day = savedDay.isValid && savedDay.plus(SAMPLES_LAST) > DateTime.utc() ? savedDay : DateTime.utc();
  saved.set('day', day.toISODate());
  return day;
}

/** What the stand-in knows, and how it answers. It writes no A-Number to disk. */
export class CourtRecords {
  directReply: (typeof DIRECT_REPLIES)[number] = 'answer';
  readonly lookups: (Omit<Lookup, 'token'> & { isDirect: boolean })[] = [];
  private readonly samples;
  private readonly movesByName;
  private readonly replies = new Map<string, CourtReply>();
  private readonly tokens = new Set<string>();

  constructor(dataDir: string) {
    this.samples = sampleCases(samplesDay(dataDir));
    this.movesByName = savedMap<HearingMove[]>(dataDir, 'court-moves');
  }

  issueToken() {
    const token = randomUUID();
    this.tokens.add(token);
    return token;
  }

  answer({ aNumber, nationality, token }: Lookup): CourtReply {
    this.lookups.push({ aNumber, nationality, isDirect: token === undefined });
    if (token === undefined && this.directReply !== 'answer') return REFUSALS[this.directReply];
    if (token !== undefined && !this.tokens.delete(token)) return { ...REFUSALS.captcha, status: 401 };
    if (!nationality) return REFUSALS.nationalityMissing;

    const reply = this.replyFor(aNumber);
    // The number could be a real person's, so not even "no case found" may be made up.
    if (!reply) return UNKNOWN_NUMBER;
    const isAccepted = this.replies.has(aNumber)
      ? nationalities.some(({ code }) => code === nationality)
      : this.sample(aNumber)?.nationality === nationality;
    return isAccepted ? reply : REFUSALS.nationalityInvalid;
  }

  setReply(aNumber: string, reply: CourtReply) {
    this.replies.set(aNumber, reply);
  }

  /** The samples that began with a hearing, and where it stands now. */
  hearings() {
    return this.samples
      .filter(({ reply }) => hasHearing(reply.body))
      .map(({ aNumber, name }) => {
        const body = this.replyFor(aNumber)?.body;
        return { aNumber, name, schedule: hasHearing(body) ? body.Schedule : undefined };
      });
  }

  /** Whether there was a hearing to move. */
  moveHearing(aNumber: string, move: HearingMove) {
    const reply = this.replyFor(aNumber);
    if (!reply || !hasHearing(reply.body)) return false;
    const name = this.sample(aNumber)?.name;
    if (name && !this.replies.has(aNumber)) this.movesByName.set(name, [...(this.movesByName.get(name) ?? []), move]);
    else this.setReply(aNumber, moved(reply, move));
    return true;
  }

  reset() {
    this.directReply = 'answer';
    this.lookups.length = 0;
    this.replies.clear();
    for (const [name] of this.movesByName.entries()) this.movesByName.set(name, undefined);
  }

  private sample(aNumber: string) {
    return this.samples.find((sample) => sample.aNumber === aNumber);
  }

  private replyFor(aNumber: string) {
    const sample = this.sample(aNumber);
    const sampleReply = sample && (this.movesByName.get(sample.name) ?? []).reduce(moved, sample.reply);
    return this.replies.get(aNumber) ?? sampleReply;
  }
}
