import { watch } from 'vue';
import type { Router } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { tappedTarget } from '@/services/screen/navigation-state';
import { openQuestion } from '@/services/screen/questions';

const SCREENS = {
  court: { list: ROUTES.court, detail: ROUTES.courtCase },
  uscis: { list: ROUTES.uscis, detail: ROUTES.uscisCase },
};

export function followTappedNotifications(router: Router): void {
  watch(tappedTarget, async (target) => {
    if (!target) return;
    tappedTarget.value = null;
    const { list, detail } = SCREENS[target.type];
    // Its answer would act on the wrong screen.
    openQuestion.value?.answer(null);
    await router.isReady();
    await router.push(target.caseId ? { name: detail, params: { id: target.caseId } } : { name: list });
  });
}
