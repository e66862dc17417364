<script setup lang="ts">
import { defineCustomElement } from '@ionic/core/components/ion-modal.js';
import { IonContent } from '@ionic/vue';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import { useDialog } from './use-overlay';

/** A sheet that fills the screen while it is rendered. `close` slides it away, and `dismiss` says that it has gone. */
const { title, id } = defineProps<{ title: string; id?: string }>();
const emit = defineEmits<{ dismiss: [] }>();
defineSlots<{ pinned?: () => unknown; default: (props: { close: () => void }) => unknown }>();

defineCustomElement();
const inside = document.createElement('div');
const modal = Object.assign(document.createElement('ion-modal'), { component: inside, ariaLabel: title }, id && { id });
modal.addEventListener('didDismiss', () => emit('dismiss'));
const close = useDialog(modal);
</script>

<template>
  <Teleport :to="inside">
    <div class="head stack">
      <h2>{{ title }}</h2>
      <slot name="pinned" />
    </div>
    <IonContent><slot :close="close" /></IonContent>
    <div class="foot stack">
      <AppButton kind="soft" @click="close">{{ t('common.cancel') }}</AppButton>
    </div>
  </Teleport>
</template>

<style scoped>
.head {
  padding: 20px 16px 8px;
}
ion-content {
  --background: var(--sheet);
  --padding-start: 16px;
  --padding-end: 16px;
}
.foot {
  padding: 8px 16px calc(16px + var(--ion-safe-area-bottom, 0px));
}
/* An open keyboard covers the home bar, and leaves little room. */
@media (max-height: 480px) {
  .foot {
    padding-bottom: 8px;
  }
}
</style>
