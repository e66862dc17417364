<script setup lang="ts">
import FormField from './FormField.vue';

defineProps<{ error?: string }>();
const checked = defineModel<boolean>({ required: true });
</script>

<template>
  <FormField v-slot="{ control }" :error="error">
    <label class="check pressable"
      ><input v-model="checked" type="checkbox" v-bind="control" /><span><slot /></span
    ></label>
  </FormField>
</template>

<style scoped>
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
}
span {
  min-width: 0;
}
input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--accent);
}
</style>
