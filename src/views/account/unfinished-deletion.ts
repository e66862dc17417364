import { watch } from 'vue';
import { useSession } from '@/services/session/session';

export function askAboutUnfinishedDeletion(): void {
  const session = useSession();
  watch(
    () => session.isDeletionUnfinished,
    async (isUnfinished) => isUnfinished && (await import('./leaving')).offerToFinishDeletion(),
    { immediate: true },
  );
}
