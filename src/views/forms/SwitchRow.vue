<script setup lang="ts">
import { defineCustomElement } from '@ionic/core/components/ion-toggle.js';
import type { ToggleCustomEvent } from '@ionic/vue';

// Defined here, not imported from @ionic/vue, which would put it in the start-up script.
defineCustomElement();

const { modelValue } = defineProps<{ modelValue: boolean; hint?: string; disabled?: boolean }>();
const emit = defineEmits<{ 'update:modelValue': [on: boolean] }>();

// The switch shows the model, so a change that cannot be saved does not look saved.
function change(event: ToggleCustomEvent) {
  event.target.checked = modelValue;
  emit('update:modelValue', event.detail.checked);
}
</script>

<template>
  <div class="switch-row">
    <ion-toggle
      justify="space-between"
      enable-on-off-labels
      :checked.prop="modelValue"
      :disabled.prop="disabled"
      @ionChange="change"
    >
      <span class="strong"><slot /></span>
    </ion-toggle>
    <p v-if="hint" class="soft">{{ hint }}</p>
  </div>
</template>

<style scoped>
.switch-row {
  padding-block: 4px;
}
ion-toggle {
  --track-background: var(--line-strong);
  --track-background-checked: var(--accent);
  --handle-background-checked: var(--on-accent);
  display: flex;
  align-items: center;
  width: 100%;
  min-height: var(--target);
}
ion-toggle::part(label) {
  white-space: normal;
}
ion-toggle.md::part(track) {
  width: 48px;
  height: 28px;
  border-radius: 14px;
}
ion-toggle.md {
  --handle-spacing: 4px;
}
p {
  padding-bottom: 8px;
}
</style>
