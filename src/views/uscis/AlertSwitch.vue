<script setup lang="ts">
import FailureNotice from '@/views/shared/FailureNotice.vue';
import SwitchRow from '@/views/forms/SwitchRow.vue';
import { useAttempt } from '@/views/forms/use-attempt';
import PushNotice from './PushNotice.vue';

/** The server obeys the switch, so it moves only once the server has saved it. */
defineProps<{ isOn: boolean; hint?: string; disabled?: boolean; save: (isOn: boolean) => Promise<void> }>();
const { isBusy, failure, attempt } = useAttempt();
</script>

<template>
  <section class="sheet stack tight" :aria-busy="isBusy">
    <SwitchRow
      :model-value="isOn"
      :hint="hint"
      :disabled="disabled"
      @update:model-value="(wanted) => attempt(() => save(wanted))"
    >
      <slot />
    </SwitchRow>
    <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
    <PushNotice v-if="isOn" />
  </section>
</template>

<style scoped>
.sheet {
  padding-block: 4px;
}
.sheet > .notice:last-child {
  margin-bottom: 12px;
}
[aria-busy='true'] {
  opacity: 0.6;
}
</style>
