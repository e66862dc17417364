<script setup lang="ts">
import { IonApp, IonRouterOutlet, isPlatform } from '@ionic/vue';
import { defineAsyncComponent, watchEffect } from 'vue';
import { language, t } from '@/services/language/language';
import { useScreen } from '@/services/screen/screen';

const screen = useScreen();

const AppOverlays = defineAsyncComponent(() => import('@/views/overlays/AppOverlays.vue'));
const swipesBack = isPlatform('ios');

watchEffect(() => {
  document.documentElement.lang = language.value;
  document.title = t('common.appName');
});
</script>

<template>
  <IonApp>
    <IonRouterOutlet :swipe-gesture="swipesBack && !screen.hasUnsavedWork" />
    <AppOverlays v-if="screen.isFirstShown" />
  </IonApp>
</template>
