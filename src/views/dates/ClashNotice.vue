<script setup lang="ts">
import timeIcon from '@icons/time-outline.svg';
import { computed } from 'vue';
import type { AgendaItem } from '@/interfaces/agenda';
import { clockTime } from '@/pipes/court-time';
import { useOverview } from '@/services/agenda/overview';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const { item } = defineProps<{ item: AgendaItem }>();

const overview = useOverview();
const other = computed(() => overview.clashOf(item));
</script>

<template>
  <NoticeBox v-if="other?.time" role="status" :icon="timeIcon" :title="t('dates.state.clash')">
    <p>{{ t(`dates.kinds.${other.kind}`) }}: {{ other.name }}, {{ clockTime(other.time, locale) }}</p>
    <p>{{ t(other.hearing ? 'dates.clash.hearing' : 'dates.clash.other') }}</p>
  </NoticeBox>
</template>
