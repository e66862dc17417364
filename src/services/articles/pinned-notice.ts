import { defineStore } from 'pinia';
import { computed, shallowRef } from 'vue';
import { noticeReplySchema, pinnedNoticeSchema, type PinnedNotice } from '@/interfaces/api/notice';
import { dayIn } from '@/pipes/dates';
import { callWithoutAccount } from '@/services/api/client';
import { keepInStepWithServer } from '@/services/api/keep-in-step';
import { language } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { coalesced } from '@/services/platform/turns';
import { defineValue } from '@/services/storage/records';

const stored = defineValue({ name: 'pinnedNotice', schema: pinnedNoticeSchema });

/** What the editors have pinned to the Court tab. It is the same for everyone, and is asked for without the account. */
export const usePinnedNotice = defineStore('pinnedNotice', () => {
  const clock = useClock();
  const notice = shallowRef<PinnedNotice | null>(null);

  /** In the reader's language, or else the other. Null after its last day, also on a phone that stays offline. */
  const shown = computed(() => {
    const pinned = notice.value;
    if (!pinned || dayIn(clock.zone, clock.now) > pinned.lastDay) return null;
    const written = pinned[language.value] ? language.value : pinned.es ? 'es' : 'en';
    return { text: pinned[written], language: written, postedOn: pinned.postedOn };
  });

  const update = coalesced(async () => {
    const reply = await callWithoutAccount({ path: '/notice', reply: noticeReplySchema });
    if (JSON.stringify(reply.notice) === JSON.stringify(notice.value)) return;
    notice.value = reply.notice;
    // A full phone still shows it.
    await (reply.notice ? stored.write(reply.notice) : stored.remove()).catch(() => undefined);
  });

  let isStarted = false;
  async function start(): Promise<void> {
    if (isStarted) return;
    isStarted = true;
    notice.value = (await stored.read().catch(reportFault)) ?? null;
    await keepInStepWithServer(update);
  }

  return { shown, update, start };
});
