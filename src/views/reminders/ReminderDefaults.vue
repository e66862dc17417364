<script setup lang="ts">
import { onMounted, ref } from 'vue';
import { t } from '@/services/language/language';
import { readDefaultOffsets, writeDefaultOffsets } from '@/services/settings/default-offsets';
import OffsetChoices from './OffsetChoices.vue';

const offsets = ref<number[]>();
onMounted(async () => (offsets.value = await readDefaultOffsets()));

async function save(chosen: number[]) {
  await writeDefaultOffsets(chosen);
  offsets.value = chosen;
}
</script>

<template>
  <section class="sheet stack">
    <h2>{{ t('reminders.defaults') }}</h2>
    <p class="soft">{{ t('reminders.defaultsHint') }}</p>
    <OffsetChoices v-if="offsets" :label="t('reminders.defaults')" :offsets="offsets" :save="save" />
  </section>
</template>
