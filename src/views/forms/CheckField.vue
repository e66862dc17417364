<script setup lang="ts">
import { defineCustomElement } from '@ionic/core/components/ion-checkbox.js';
import type { CheckboxCustomEvent } from '@ionic/vue';
import FormField from './FormField.vue';

// Defined here, not imported from @ionic/vue, which would put it in the start-up script.
defineCustomElement();

defineProps<{ error?: string }>();
const checked = defineModel<boolean>({ required: true });
const change = ({ detail }: CheckboxCustomEvent) => (checked.value = detail.checked);
</script>

<template>
  <FormField v-slot="{ control }" :error="error">
    <ion-checkbox label-placement="end" justify="start" :checked.prop="checked" v-bind="control" @ionChange="change">
      <slot />
    </ion-checkbox>
  </FormField>
</template>

<style scoped>
ion-checkbox {
  --size: 24px;
  --border-width: 2px;
  --border-radius: 6px;
  --border-color: var(--line-strong);
  --checkbox-background: var(--sheet);
  display: grid;
  min-height: var(--target);
}
ion-checkbox::part(label) {
  margin-inline: 12px 0;
  white-space: normal;
}
</style>
