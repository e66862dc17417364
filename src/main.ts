import '@/views/shared/theme.css';
import { IonicVue } from '@ionic/vue';
import { createApp } from 'vue';
import App from './App.vue';
import { router } from '@/router';
import { startClock } from '@/services/app/clock';
import { catchStrayFaults, reportFault } from '@/services/app/faults';
import { isFirstScreenShown } from '@/services/app/navigation-state';
import { watchNetwork } from '@/services/app/network';
import { showToast } from '@/services/app/toast';
import { restorePlus } from '@/services/billing/plus';
import { loadCases } from '@/services/court/cases';
import { loadAllMessages, restoreLanguage, t } from '@/services/language/language';

const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

async function start() {
  catchStrayFaults();
  startClock();
  await Promise.all([loadCases(), restoreLanguage(), restorePlus(), watchNetwork()]);

  const app = createApp(App)
    .use(IonicVue, {
      focusManagerPriority: ['heading'],
      animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
    })
    .use(router);
  app.config.errorHandler = (error) => {
    reportFault(error);
    showToast(t('common.failed'));
  };
  await router.isReady();
  app.mount('#app');

  await afterPaint();
  const [{ startBackground }] = await Promise.all([import('@/services/app/background'), loadAllMessages()]);
  isFirstScreenShown.value = true;
  await startBackground();
}

void start();
