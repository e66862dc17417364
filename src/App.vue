<script setup lang="ts">
import { IonApp, IonRouterOutlet, isPlatform } from '@ionic/vue';
import { defineAsyncComponent } from 'vue';
import { hasUnsavedWork, isFirstScreenShown } from '@/services/screen/navigation-state';

const AppOverlays = defineAsyncComponent(() => import('@/views/overlays/AppOverlays.vue'));
const swipesBack = isPlatform('ios');
</script>

<template>
  <IonApp>
    <IonRouterOutlet :swipe-gesture="swipesBack && !hasUnsavedWork" />
    <AppOverlays v-if="isFirstScreenShown" />
  </IonApp>
</template>
