import { watch } from 'vue';
import { useSession } from '@/services/session/session';

export function askAboutDeletedAccount(): void {
  const session = useSession();
  watch(
    () => session.state === 'deleted',
    async (isDeleted) => isDeleted && (await import('./leaving')).offerToEraseAfterDeletion(),
    { immediate: true },
  );
}
