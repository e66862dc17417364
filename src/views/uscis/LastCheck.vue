<script setup lang="ts">
import { DAY, timeAgo } from '@/pipes/dates';
import { now } from '@/services/platform/clock';
import { t } from '@/services/language/language';

defineProps<{ at: string }>();
</script>

<template>
  <p v-if="now - Date.parse(at) < DAY" class="soft">{{ t('uscis.status.checked', { ago: timeAgo(at, now, t) }) }}</p>
  <p v-else class="strong">{{ t('uscis.status.old', { ago: timeAgo(at, now, t) }) }}</p>
</template>
