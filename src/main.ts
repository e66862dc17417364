import '@/views/theme/theme.css';
import { createApp, h, watch, type FunctionalComponent } from 'vue';
import { afterPaint, startClock } from '@/services/platform/clock';
import { catchStrayFaults, reportFault } from '@/services/platform/faults';
import { isFirstScreenShown } from '@/services/screen/navigation-state';
import { watchNetwork } from '@/services/platform/network';
import { restorePlus } from '@/services/billing/plus';
import { courtCases, loadCases } from '@/services/court-cases/cases';
import { loadAllMessages, restoreLanguage } from '@/services/language/language';
import EarlyCards from '@/views/court-list/EarlyCards.vue';

const opensOnCourtList = ['', '#/', '#/home/court'].includes(location.hash);
const IdleLink: FunctionalComponent = (_, { slots }) => h('a', slots.default?.());

/** The next hearings show before Ionic and the router have loaded. The court list then takes their place. */
async function showEarlyCards() {
  const early = createApp(EarlyCards).component('RouterLink', IdleLink);
  early.config.errorHandler = reportFault;
  early.mount('#early');
  watch(isFirstScreenShown, () => early.unmount(), { once: true });
  await afterPaint();
}

async function start() {
  catchStrayFaults();
  await Promise.all([loadCases(), restoreLanguage(), restorePlus(), watchNetwork()]);
  if (opensOnCourtList && courtCases.value.length > 0) await showEarlyCards();
  startClock();
  const [{ launch }] = await Promise.all([import('./launch'), loadAllMessages()]);
  await launch();
}

void start();
