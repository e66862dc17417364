import { watch } from 'vue';
import { z } from 'zod';
import type { UscisCase, UscisPushData } from '@/interfaces/api/uscis';
import { reportUnexpected } from '@/services/http/api-failure';
import { atEachChance } from '@/services/api/each-chance';
import { tappedTarget } from '@/services/screen/navigation-state';
import { isOnline } from '@/services/platform/network';
import { startPush } from '@/services/push/push';
import { profile, userId } from '@/services/session/session';
import { announce, skipBanner } from './banner';
import { markAnnounced } from './case-editing';
import { refreshUscisCases, servedCases } from './cases';

// Asking finds a change when push is denied, late or absent. Someone trying the demo expects to see it at once.
const POLL_MS = import.meta.env.MODE === 'demo' ? 3000 : 60_000;

const pushSchema: z.ZodType<UscisPushData> = z.object({
  type: z.literal('uscis'),
  caseId: z.uuid(),
  eventId: z.uuid(),
});
const pushedEvents = new Set<string>();

function announceChanges(cases: UscisCase[]): void {
  for (const { id, alertEventId, unseenEventId } of cases) {
    if (alertEventId) {
      announce(id, alertEventId);
      markAnnounced(id, alertEventId).catch(reportUnexpected);
    } else if (unseenEventId && pushedEvents.has(unseenEventId) && profile.value?.uscisAlerts) {
      // The family's other phone was open too, and marked it first.
      announce(id, unseenEventId);
    }
  }
}

function onMessage(data: unknown): void {
  const push = pushSchema.safeParse(data).data;
  if (!push) return;
  pushedEvents.add(push.eventId);
  void refreshUscisCases();
}

function onTap(data: unknown): void {
  const push = pushSchema.safeParse(data).data;
  if (!push) return;
  skipBanner(push.eventId);
  tappedTarget.value = { type: 'uscis', caseId: push.caseId };
}

async function poll(): Promise<void> {
  if (userId.value && isOnline.value && !document.hidden) await refreshUscisCases();
  setTimeout(() => void poll(), POLL_MS);
}

export async function startAlerts(): Promise<void> {
  watch(servedCases, announceChanges, { immediate: true });
  // Plus decides which cases are paused.
  watch(
    () => profile.value?.isPlus,
    (isPlus, before) => before === !isPlus && refreshUscisCases(),
  );
  setTimeout(() => void poll(), POLL_MS);
  await Promise.all([startPush({ onMessage, onTap }), atEachChance(refreshUscisCases)]);
}
