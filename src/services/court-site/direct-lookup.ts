import { CapacitorHttp } from '@capacitor/core';
import { isFound, type CourtAnswer } from '@/interfaces/court-answer';
import type { CaseIdentity } from '@/interfaces/court-case';
import { courtIdentitySchema } from '@/interfaces/court-reply';
import { courtApiUrl } from '@/services/platform/addresses';
import { withinSeconds } from '@/services/platform/turns';
import { readCourtAnswer } from '@/services/court-answer/read-court-answer';

const TIMEOUT_MS = 10_000;
const REFUSING_STATUSES = [401, 403, 429];

/** Asks the court's service with no CAPTCHA token. `checkRequired` means that it refused to answer that way. */
export async function askCourtDirectly({ aNumber, nationality }: CaseIdentity): Promise<CourtAnswer> {
  const request = CapacitorHttp.get({
    url: `${courtApiUrl}/api/Case/GetCaseInfo`,
    params: { alienNumber: aNumber, languageCode: 'EN', natCode: nationality },
    connectTimeout: TIMEOUT_MS,
    readTimeout: TIMEOUT_MS,
    // A redirect could carry the number to another host.
    disableRedirects: true,
    webFetchExtra: { redirect: 'error', cache: 'no-store' },
  });
  // The error is dropped unread: its text can quote the address, and so the number.
  const reply = await withinSeconds(TIMEOUT_MS / 1000, request).catch(() => null);
  if (!reply) return { outcome: 'error' };

  const body: unknown = reply.data;
  const answer = readCourtAnswer(body);
  if (isFound(answer)) {
    const isThisPerson = courtIdentitySchema.safeParse(body).data?.AlienNumber === Number(aNumber);
    return reply.status === 200 && isThisPerson ? answer : { outcome: 'error' };
  }
  const isBlockPage = typeof body === 'string' && reply.status < 500;
  const isBlocked = answer.outcome === 'error' && (isBlockPage || REFUSING_STATUSES.includes(reply.status));
  return isBlocked ? { outcome: 'checkRequired' } : answer;
}
