import { readonly, ref } from 'vue';
import { featuresSchema, type Features } from '@/interfaces/api/profile';
import { reportUnexpected } from '@/services/http/api-failure';
import { callWithoutAccount } from './client';

const known = ref<Features>({ liveStatus: true, push: true });

/** What the server has the keys for. Nothing is called unavailable until the server says so. */
export const features = readonly(known);

export async function loadFeatures(): Promise<void> {
  await callWithoutAccount({ path: '/features', reply: featuresSchema }).then(
    (reply) => (known.value = reply),
    reportUnexpected,
  );
}
