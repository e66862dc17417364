<script setup lang="ts" generic="Value extends string">
import downIcon from '@icons/chevron-down.svg';
import AppIcon from '@/views/shared/AppIcon.vue';
import FormField from './FormField.vue';

/** One of a short list of choices, in the phone's own picker. */
defineProps<{ label: string; hint?: string; options: { value: Value; label: string }[] }>();
const chosen = defineModel<Value>({ required: true });
</script>

<template>
  <FormField v-slot="{ control }" :label="label" :hint="hint">
    <div class="select">
      <select v-model="chosen" class="control" v-bind="control">
        <option v-for="option in options" :key="option.value" :value="option.value">{{ option.label }}</option>
      </select>
      <AppIcon class="soft arrow" :icon="downIcon" />
    </div>
  </FormField>
</template>

<style scoped>
.select {
  position: relative;
}
select {
  padding-inline-end: 44px;
  appearance: none;
  text-overflow: ellipsis;
}
.arrow {
  position: absolute;
  inset: 0 14px 0 auto;
  margin-block: auto;
  pointer-events: none;
}
</style>
