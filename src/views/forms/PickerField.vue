<script setup lang="ts">
import downIcon from '@icons/chevron-down.svg';
import { computed, ref, watch } from 'vue';
import type { PickerOption } from '@/interfaces/picker';
import { locale, t } from '@/services/language/language';
import AppIcon from '@/views/shared/AppIcon.vue';
import FormField from './FormField.vue';
import PickerDialog from './PickerDialog.vue';
import { useIsInFront } from '@/views/page/use-page';

/** One of many choices, found by typing. */
const { options, alphabetical } = defineProps<{
  label: string;
  hint?: string;
  error?: string;
  options: PickerOption[];
  /** Sorts them once the list is opened, and not before the screen is. One with no value stays first. */
  alphabetical?: boolean;
}>();
const chosen = defineModel<string>({ required: true });

const isOpen = ref(false);
const chosenLabel = computed(() => options.find((option) => option.value === chosen.value)?.label);
const listed = computed(() => {
  if (!alphabetical) return options;
  const { compare } = new Intl.Collator(locale.value);
  return options.toSorted((a, b) => compare(a.value && a.label, b.value && b.label));
});

// A tapped notification can cover this screen, and a dialog left open under it would block every tap.
watch(useIsInFront(), () => (isOpen.value = false));
</script>

<template>
  <FormField v-slot="{ control }" :label="label" :hint="hint" :error="error">
    <button
      v-bind="control"
      type="button"
      role="combobox"
      class="control picker"
      aria-haspopup="dialog"
      :aria-expanded="isOpen"
      :aria-controls="`${control.id}-list`"
      @click="isOpen = true"
    >
      <span :class="{ soft: !chosenLabel }">{{ chosenLabel ?? t('common.choose') }}</span>
      <AppIcon class="soft" :icon="downIcon" />
    </button>
    <PickerDialog
      v-if="isOpen"
      :id="`${control.id}-list`"
      :title="label"
      :options="listed"
      :chosen="chosen"
      @choose="chosen = $event"
      @dismiss="isOpen = false"
    />
  </FormField>
</template>

<style scoped>
.picker {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
span {
  min-width: 0;
}
</style>
