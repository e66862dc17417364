<script setup lang="ts">
import { DAY, timeAgo } from '@/pipes/dates';
import { t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';

defineProps<{ at: string }>();

const clock = useClock();
</script>

<template>
  <p v-if="clock.now - Date.parse(at) < DAY" class="soft">
    {{ t('uscis.status.checked', { ago: timeAgo(at, clock.now, t) }) }}
  </p>
  <p v-else class="strong">{{ t('uscis.status.old', { ago: timeAgo(at, clock.now, t) }) }}</p>
</template>
