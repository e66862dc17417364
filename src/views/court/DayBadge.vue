<script setup lang="ts">
import alarmIcon from '@icons/alarm-outline.svg';
import { computed } from 'vue';
import type { Hearing } from '@/interfaces/hearing';
import { nearStage } from '@/services/court-cases/hearing-stage';
import { t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import AppIcon from '@/views/shared/AppIcon.vue';

/** "Tomorrow" or "Today", when the first of these hearings is. */
const { coming } = defineProps<{ coming: Hearing[] }>();

const clock = useClock();
const stage = computed(() => nearStage(coming, clock.now, clock.zone));
</script>

<template>
  <span v-if="stage" class="badge">
    <AppIcon :icon="alarmIcon" />{{ t(stage === 'tomorrow' ? 'court.countdown.tomorrow' : 'court.countdown.today') }}
  </span>
</template>

<style scoped>
.badge {
  background: var(--accent);
  color: var(--on-accent);
  font-family: var(--heading-font);
  font-size: 1.1875rem;
  font-weight: 800;
}
</style>
