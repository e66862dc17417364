<script setup lang="ts">
import { IonApp, IonRouterOutlet, isPlatform, type AnimationBuilder } from '@ionic/vue';
import { defineAsyncComponent, shallowRef, watch, watchEffect } from 'vue';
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
const motion = shallowRef<AnimationBuilder>();

watch(
  () => screen.isFirstShown,
  async () => (motion.value = (await import('@/views/page/page-motion')).pageMotion),
);

watchEffect(() => {
  document.documentElement.lang = language.value;
  document.title = t('common.appName');
});
</script>

<template>
  <!-- Every screen and dialog is inside, and nothing there counts as seen while it is hidden. -->
  <IonApp v-show="!lock.isLocked">
    <IonRouterOutlet :animation.prop="motion" :swipe-gesture="swipesBack && !screen.hasUnsavedWork" />
    <AppOverlays v-if="screen.isFirstShown" />
  </IonApp>
  <LockScreen v-if="lock.isLocked" />
</template>
