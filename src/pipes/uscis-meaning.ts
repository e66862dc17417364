import table from '../../data/uscis-statuses.json';
import type { StatusAction } from '../interfaces/api/uscis';
import { foldText } from '../interfaces/typed-text';

export type MeaningName = keyof typeof table.meanings;
export type StatusTone = 'good' | 'waiting' | 'act';

export interface StatusMeaning {
  name: MeaningName;
  tone: StatusTone;
  action?: StatusAction;
  /** Only a listed title has it. `later` means that the case is over if nothing follows. */
  finished?: 'now' | 'later';
}

const meaningNamed = (name: MeaningName) => ({ name, ...table.meanings[name] }) as StatusMeaning;
const wordsOf = (title: string) => (foldText(title).match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');

const LISTED = new Map(
  (Object.keys(table.meanings) as MeaningName[]).flatMap((name) =>
    table.meanings[name].titles.map((title) => [wordsOf(title), meaningNamed(name)] as const),
  ),
);

const ASKING = /\b(request\w* (for )?(\w+ ){0,3}evidence|evidence (\w+ )?request\w*|rfe|intent|noi[dr])\b/;
const ANSWERED = /\b(response|reply|answer)\b.*\b(received|submitted|review\w*)\b|\breceived\b/;
const UNANSWERED = /\b(not|no|never)\b.*\breceived\b/;
const CALLED_OFF = /\b(cancell?ed|cancell?ation|withdrawn|rescinded|vacated|overturned|reversed|reopened)\b/;
/** What can be refused while the case itself goes on. */
const SIDE_REQUEST = /\b(expedite\w*|premium processing|reschedul\w*|litigation|refund)\b/;
const NEGATED = /\bnot (\w+ )?(denied|rejected|revoked|terminated)\b/;

/** For a title that is not listed: what it plainly tells of, if that needs action. */
export function guessMeaning(title: string): MeaningName | undefined {
  const words = wordsOf(title);
  if (CALLED_OFF.test(words) || SIDE_REQUEST.test(words) || NEGATED.test(words)) return undefined;
  if (/\breject(ed|ion)\b/.test(words)) return /\bg ?28\b/.test(words) ? 'lawyerFormRejected' : 'rejected';
  if (/\b(denied|denial)\b/.test(words) && !/\bintent\b/.test(words)) return 'denied';
  if (ASKING.test(words)) {
    if (ANSWERED.test(words) && !UNANSWERED.test(words)) return undefined;
    if (/\b(intent to deny|noid)\b/.test(words)) return 'intentToDeny';
    if (/\b(intent to (revoke|rescind|terminate)|noir)\b/.test(words)) return 'intentToRevoke';
    return /\bintent\b/.test(words) ? 'noticeSent' : 'evidenceRequested';
  }
  return /\b(revoked|revocation|terminated|termination)\b/.test(words) ? 'decision' : undefined;
}

/** What one of USCIS's English titles means. `other` says nothing: a letter may still ask for something. */
export function statusMeaning(title: string): StatusMeaning {
  return LISTED.get(wordsOf(title)) ?? { ...meaningNamed(guessMeaning(title) ?? 'other'), finished: undefined };
}
