<script setup lang="ts">
import backIcon from '@icons/arrow-back.svg';
import { IonContent, IonPage, useBackButton } from '@ionic/vue';
import { defineAsyncComponent, onUnmounted, watchEffect } from 'vue';
import { useRoute, type RouteLocationRaw } from 'vue-router';
import { vScreenFocus } from '@/directives/screen-focus';
import { ROUTES } from '@/interfaces/routes';
import { leaveApp } from '@/services/platform/lifecycle';
import { hasUnsavedWork, isFirstScreenShown } from '@/services/screen/navigation-state';
import { ask } from '@/services/screen/questions';
import { t } from '@/services/language/language';
import IconButton from '@/views/shared/IconButton.vue';
import PageHeader from './PageHeader.vue';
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

// Not awaited: Ionic ignores the button until a handler ends, so it could not close the question.
onUnmounted(useBackButton(OVER_HISTORY, (passOn) => (inFront.value ? void goBack() : passOn())).unregister);
watchEffect(() => {
  if (inFront.value) hasUnsavedWork.value = unsaved;
});
</script>

<template>
  <IonPage v-screen-focus class="page">
    <PageHeader :title="title" :is-tab="!back">
      <template v-if="back" #back><IconButton :icon="backIcon" :label="t('common.back')" @click="goBack" /></template>
      <template #actions><slot name="actions" /></template>
      <div v-if="$slots.pinned" class="pinned column stack"><slot name="pinned" /></div>
    </PageHeader>
    <IonContent>
      <PullToRefresh v-if="refresh && isFirstScreenShown" :refresh="refresh" />
      <div class="page-body column stack loose" :class="{ 'reaches-edge': back }"><slot /></div>
    </IonContent>
  </IonPage>
</template>

<style scoped>
.page {
  background: var(--ground);
}
.pinned {
  padding-bottom: 8px;
}
.reaches-edge {
  padding-bottom: calc(24px + var(--ion-safe-area-bottom, 0px));
}
</style>
