import { defineStore } from 'pinia';
import { computed, shallowRef } from 'vue';
import { featuresSchema, type Features } from '@/interfaces/api/profile';
import { reportUnexpected } from '@/services/http/api-failure';
import { reportFault } from '@/services/platform/faults';
import { coalesced } from '@/services/platform/turns';
import { defineValue } from '@/services/storage/records';
import { callWithoutAccount } from './client';

const stored = defineValue({ name: 'features', schema: featuresSchema });

/** What the server is set up for, and who runs it. Its last answer is kept for when it cannot be reached. */
export const useFeatures = defineStore('features', () => {
  const known = shallowRef<Features | null>(null);
  /** Until the server has answered, nothing is called unavailable and no consultation is offered. */
  const available = computed<Features>(() => known.value ?? { liveStatus: true, push: true, consultations: false });

  async function refresh(): Promise<void> {
    known.value ??= await stored.read().catch(() => null);
    const reply = await callWithoutAccount({ path: '/features', reply: featuresSchema });
    if (JSON.stringify(reply) === JSON.stringify(known.value)) return;
    known.value = reply;
    await stored.write(reply).catch(reportFault);
  }

  return { available, load: coalesced(() => refresh().catch(reportUnexpected)) };
});
