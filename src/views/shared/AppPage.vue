<script setup lang="ts">
import backIcon from '@icons/arrow-back.svg';
import { IonContent, IonPage, useBackButton } from '@ionic/vue';
import { defineAsyncComponent, onUnmounted, watchEffect } from 'vue';
import { useRoute, type RouteLocationRaw } from 'vue-router';
import { ROUTES } from '@/interfaces/routes';
import { leaveApp } from '@/services/app/lifecycle';
import { hasUnsavedWork, isFirstScreenShown } from '@/services/app/navigation-state';
import { ask } from '@/services/app/questions';
import { t } from '@/services/language/language';
import IconButton from './IconButton.vue';
import { useIsInFront, useNavigation } from './use-page';

const { back, unsaved } = defineProps<{
  title: string;
  /** Shows the back button, which leads here when there is no screen behind. Tabs have none. */
  back?: RouteLocationRaw;
  /** Makes going back ask first. */
  unsaved?: boolean;
  refresh?: () => Promise<unknown>;
}>();

const PullToRefresh = defineAsyncComponent(() => import('./PullToRefresh.vue'));
const DemoMark = import.meta.env.MODE === 'demo' && defineAsyncComponent(() => import('./DemoMark.vue'));

const OVER_HISTORY = 10;
const route = useRoute();
const navigation = useNavigation();
const inFront = useIsInFront();

const mayLoseTyping = () =>
  ask({
    title: t('common.unsaved.title'),
    lines: [t('common.unsaved.text')],
    choices: [{ value: 'leave', label: t('common.unsaved.leave'), kind: 'danger' }],
    dismissLabel: t('common.unsaved.stay'),
  });

async function goBack() {
  if (unsaved && !(await mayLoseTyping())) return;
  if (back) navigation.back(back);
  else if (route.name === ROUTES.court || route.name === ROUTES.welcome) await leaveApp();
  else navigation.home({ name: ROUTES.court });
}

onUnmounted(useBackButton(OVER_HISTORY, (passOn) => (inFront.value ? goBack() : passOn())).unregister);
watchEffect(() => {
  if (inFront.value) hasUnsavedWork.value = unsaved;
});
</script>

<template>
  <IonPage class="page">
    <header>
      <component :is="DemoMark" v-if="DemoMark" />
      <div class="bar column" :class="{ 'is-tab': !back }">
        <IconButton v-if="back" :icon="backIcon" :label="t('common.back')" @click="goBack" />
        <h1>{{ title }}</h1>
        <slot name="actions" />
      </div>
      <div v-if="$slots.pinned" class="pinned column stack"><slot name="pinned" /></div>
    </header>
    <IonContent>
      <PullToRefresh v-if="refresh && isFirstScreenShown" :refresh="refresh" />
      <div class="body column stack loose" :class="{ 'is-tab': !back }"><slot /></div>
    </IonContent>
  </IonPage>
</template>

<style scoped>
.page {
  background: var(--ground);
}
header {
  padding-top: var(--ion-safe-area-top, 0);
}
.column {
  max-width: 640px;
  margin-inline: auto;
  padding-inline: max(16px, var(--ion-safe-area-left, 0px), var(--ion-safe-area-right, 0px));
}
.bar {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 56px;
  padding-block: 4px;
}
.bar:not(.is-tab) > :first-child {
  margin-left: -12px;
}
.bar > :deep(.icon-button:last-child) {
  margin-right: -12px;
}
/* The bar never scrolls away, so it grows less than the text beneath it. */
h1 {
  flex: 1;
  min-width: 0;
  font-size: min(1.25rem, 26px);
}
.is-tab h1 {
  font-size: min(1.625rem, 32px);
}
.pinned {
  padding-bottom: 8px;
}
.body {
  padding-block: 4px calc(24px + var(--ion-safe-area-bottom, 0px));
}
.body.is-tab {
  padding-bottom: 24px;
}
</style>
