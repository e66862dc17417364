<script setup lang="ts">
import { ref, watch } from 'vue';
import { OFFSET_CHOICES } from '@/interfaces/reminder';
import { duration } from '@/pipes/countdown';
import { MINUTE } from '@/pipes/dates';
import { reportFault } from '@/services/platform/faults';
import { t } from '@/services/language/language';
import CheckField from '@/views/forms/CheckField.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';

const { offsets, save } = defineProps<{
  label: string;
  offsets: number[];
  save: (offsets: number[]) => Promise<void>;
}>();

// Quick taps build on each other, and a save that fails puts the boxes back.
const chosen = ref(offsets);
const hasFailed = ref(false);
watch(
  () => offsets,
  (saved) => (chosen.value = saved),
);

async function toggle(offset: number, on: boolean) {
  const next = OFFSET_CHOICES.filter((choice) => (choice === offset ? on : chosen.value.includes(choice)));
  chosen.value = next;
  hasFailed.value = false;
  await save(next).catch((error: unknown) => {
    reportFault(error);
    chosen.value = offsets;
    hasFailed.value = true;
  });
}
</script>

<template>
  <fieldset>
    <legend class="visually-hidden">{{ label }}</legend>
    <div class="choices">
      <CheckField
        v-for="offset in OFFSET_CHOICES"
        :key="offset"
        :model-value="chosen.includes(offset)"
        @update:model-value="toggle(offset, $event)"
      >
        {{ t('reminders.before', { span: duration(offset * MINUTE, t) }) }}
      </CheckField>
    </div>
  </fieldset>
  <p v-if="chosen.length === 0" class="danger strong" role="status">{{ t('reminders.none') }}</p>
  <FailureNotice v-if="hasFailed">{{ t('common.saveFailed') }}</FailureNotice>
</template>

<style scoped>
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.75rem, 100%), 1fr));
  gap: 0 8px;
}
</style>
