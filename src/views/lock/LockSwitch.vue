<script setup lang="ts">
import { t } from '@/services/language/language';
import { useLock } from '@/services/lock/lock';
import SwitchRow from '@/views/forms/SwitchRow.vue';
import { useSaving } from '@/views/forms/use-saving';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import OwnerPrompt from './owner-prompt';

const lock = useLock();
const { failure, attempt } = useSaving();

async function turn(on: boolean) {
  const check = await lock.turn(on);
  if (check === 'failed' || check === 'noScreenLock') failure.value = t(`lock.${check}`);
}
</script>

<template>
  <div>
    <SwitchRow :model-value="lock.isOn" :hint="t('lock.hint')" @update:model-value="attempt(() => turn($event))">
      {{ t('lock.switch') }}
    </SwitchRow>
    <OwnerPrompt v-if="!lock.isLocked" />
    <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
  </div>
</template>
