import { watch } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import { ask } from '@/services/screen/questions';
import { useSession } from '@/services/session/session';
import { useIsInFront, useNavigation } from '@/views/page/use-page';

/** Says what restoring does to another account, leads through Sign-in if need be, and then runs `restore`. */
export function useRestore(restore: () => Promise<void>): () => Promise<void> {
  const session = useSession();
  const navigation = useNavigation();
  let isAsking = false;
  let isSigningIn = false;

  watch(useIsInFront(), async (isInFront) => {
    if (!isInFront || !isSigningIn) return;
    isSigningIn = false;
    // An account that already has Plus takes nobody else's.
    if (session.profile?.isPlus === false) await restore();
  });

  return async () => {
    if (isAsking) return;
    isAsking = true;
    const email = session.profile?.email;
    const hasAgreed = await ask({
      title: t('billing.restoring.title'),
      lines: [
        email ? t('billing.restoring.to', { email }) : t('billing.restoring.signInFirst'),
        t('billing.restoring.moves'),
      ],
      choices: [{ value: 'restore', label: t(email ? 'billing.restoring.yes' : 'billing.restoring.signIn') }],
    });
    isAsking = false;
    if (!hasAgreed) return;
    if (email) return restore();
    isSigningIn = true;
    navigation.push({ name: ROUTES.signIn });
  };
}
