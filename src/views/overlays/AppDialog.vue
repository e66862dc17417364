<script setup lang="ts">
import { useBackButton } from '@ionic/vue';
import { onUnmounted, useId } from 'vue';
import { vModal } from '@/directives/modal';

/** Open for as long as it is rendered. `tall` fills the screen, for a long list. */
defineProps<{ title: string; tall?: boolean }>();
const emit = defineEmits<{ dismiss: [] }>();

const OVER_PAGES = 100;
const titleId = useId();
onUnmounted(useBackButton(OVER_PAGES, () => emit('dismiss')).unregister);
</script>

<template>
  <dialog v-modal :class="{ tall }" :aria-labelledby="titleId" @cancel.prevent="emit('dismiss')">
    <div class="inside stack">
      <h2 :id="titleId" tabindex="-1">{{ title }}</h2>
      <slot />
    </div>
  </dialog>
</template>

<style scoped>
dialog {
  width: min(100%, 480px);
  max-width: none;
  max-height: calc(100% - 16px - var(--ion-safe-area-top, 0px));
  margin: auto auto 0;
  padding: 20px 16px calc(16px + var(--ion-safe-area-bottom, 0px));
  border: 0;
  border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
  background: var(--sheet);
  color: var(--ink);
  box-shadow: 0 -4px 24px rgb(0 0 0 / 25%);
}
dialog::backdrop {
  background: rgb(15 10 22 / 60%);
}
.tall,
.tall .inside {
  height: 100%;
}
</style>
