<script setup lang="ts">
import learnIcon from '@icons/book-outline.svg';
import courtIcon from '@icons/calendar-clear-outline.svg';
import uscisIcon from '@icons/document-text-outline.svg';
import accountIcon from '@icons/person-outline.svg';
import judgesIcon from '@icons/stats-chart-outline.svg';
import { IonPage, IonRouterOutlet, IonTabBar, IonTabButton, IonTabs } from '@ionic/vue';
import { t } from '@/services/language/language';
import { useScreen } from '@/services/screen/screen';
import AppIcon from '@/views/shared/AppIcon.vue';
import { useHasOpened } from './use-page';

// As in AppPage.
defineOptions({ inheritAttrs: false });

const TABS = [
  ['court', courtIcon],
  ['uscis', uscisIcon],
  ['judges', judgesIcon],
  ['learn', learnIcon],
  ['account', accountIcon],
] as const;

// At launch the tabs take longer to draw than the hearing does, so they follow it.
const screen = useScreen();
const hasOpened = useHasOpened();
</script>

<template>
  <IonPage v-memo="[]" v-bind="$attrs">
    <IonTabs>
      <IonRouterOutlet />
      <IonTabBar v-if="screen.isFirstShown || hasOpened" slot="bottom" class="bar">
        <IonTabButton v-for="[tab, icon] in TABS" :key="tab" :tab="tab" :href="`/home/${tab}`">
          <span class="pill"><AppIcon :icon="icon" /></span>
          <span>{{ t(`common.tabs.${tab}`) }}</span>
        </IonTabButton>
      </IonTabBar>
      <div v-else slot="bottom" class="bar room" />
    </IonTabs>
  </IonPage>
</template>

<style scoped>
.bar {
  height: 60px;
}
.room {
  box-sizing: content-box;
  padding-bottom: var(--ion-safe-area-bottom, 0px);
  border-top: 1px solid var(--line);
  background: var(--sheet);
}
/* Five labels must fit side by side, so these grow only a little with the phone's text size. */
ion-tab-button {
  --background-focused: var(--accent-wash);
  --padding-start: 0;
  --padding-end: 0;
  font-size: min(0.875rem, 15px, 4vw);
  letter-spacing: 0;
}
.pill {
  display: grid;
  place-items: center;
  width: 52px;
  height: 28px;
  border-radius: 14px;
  font-size: 16px;
}
.ion-focused .pill {
  outline: 3px solid var(--accent);
  outline-offset: -3px;
}
.tab-selected {
  font-weight: 700;
}
.tab-selected .pill {
  background: var(--accent-wash);
}
</style>
