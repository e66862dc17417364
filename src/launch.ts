import { IonicVue } from '@ionic/vue';
import { createApp } from 'vue';
import { router } from '@/router';
import { preloadScreens } from '@/router/preload-screens';
import { startBackground } from '@/services/startup/background';
import { afterPaint } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { isFirstScreenShown } from '@/services/screen/navigation-state';
import { showToast } from '@/services/screen/toast';
import { t } from '@/services/language/language';
import App from './App.vue';

/** Starts the whole app, and then its background work. */
export async function launch(): Promise<void> {
  const app = createApp(App)
    .use(IonicVue, { animated: !matchMedia('(prefers-reduced-motion: reduce)').matches })
    .use(router);
  app.config.errorHandler = (error) => {
    reportFault(error);
    showToast(t('common.failed'));
  };
  await router.isReady();
  app.mount('#app');

  // Ionic takes a frame to reveal its first page.
  await afterPaint();
  await afterPaint();
  isFirstScreenShown.value = true;
  await afterPaint();
  await Promise.all([startBackground(), preloadScreens(router)]);
}
