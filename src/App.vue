<script setup lang="ts">
import { IonApp, IonRouterOutlet, isPlatform } from '@ionic/vue';
import { defineAsyncComponent, watchEffect } from 'vue';
import { language, loadMessages, t } from '@/services/language/language';
import { useLock } from '@/services/lock/lock';
import { useScreen } from '@/services/screen/screen';

const lock = useLock();
const screen = useScreen();

const AppOverlays = defineAsyncComponent(() => import('@/views/overlays/AppOverlays.vue'));
const LockScreen = defineAsyncComponent(() =>
  loadMessages(language.value).then(() => import('@/views/lock/LockScreen.vue')),
);
const swipesBack = isPlatform('ios');

watchEffect(() => {
  document.documentElement.lang = language.value;
  document.title = t('common.appName');
});
</script>

<template>
  <!-- Every screen and dialog is inside, and nothing there counts as seen while it is hidden. -->
  <IonApp v-show="!lock.isLocked">
    <IonRouterOutlet :swipe-gesture="swipesBack && !screen.hasUnsavedWork" />
    <AppOverlays v-if="screen.isFirstShown" />
  </IonApp>
  <LockScreen v-if="lock.isLocked" />
</template>
