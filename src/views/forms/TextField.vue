<script setup lang="ts">
import { vDigitGroups, type Grouping } from '@/directives/digit-groups';
import FormField from './FormField.vue';

defineOptions({ inheritAttrs: false });
defineProps<{ label: string; hint?: string; error?: string; multiline?: boolean; grouping?: Grouping }>();
const text = defineModel<string>({ required: true });
</script>

<template>
  <FormField v-slot="{ control }" :label="label" :hint="hint" :error="error">
    <textarea v-if="multiline" v-model="text" class="control" rows="4" v-bind="{ ...control, ...$attrs }" />
    <input v-else v-model="text" v-digit-groups="grouping" class="control" v-bind="{ ...control, ...$attrs }" />
  </FormField>
</template>
