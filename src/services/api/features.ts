import { defineStore } from 'pinia';
import { ref } from 'vue';
import { featuresSchema, type Features } from '@/interfaces/api/profile';
import { reportUnexpected } from '@/services/http/api-failure';
import { callWithoutAccount } from './client';

export const useFeatures = defineStore('features', () => {
  /** What the server has the keys for. Nothing is called unavailable until the server says so. */
  const available = ref<Features>({ liveStatus: true, push: true });

  async function load(): Promise<void> {
    await callWithoutAccount({ path: '/features', reply: featuresSchema }).then(
      (reply) => (available.value = reply),
      reportUnexpected,
    );
  }

  return { available, load };
});
