import { watch } from 'vue';
import { atEachChance } from '@/services/api/each-chance';
import { isDeletionUnfinished } from '@/services/session/session';
import { keepProfileCurrent } from './profile';
import { sendRevocations } from './revocations';

export async function startAccountUpkeep(): Promise<void> {
  watch(
    isDeletionUnfinished,
    async (isUnfinished) => isUnfinished && (await import('./deletion')).offerToFinishDeletion(),
    { immediate: true },
  );
  await Promise.all([keepProfileCurrent(), atEachChance(sendRevocations)]);
}
