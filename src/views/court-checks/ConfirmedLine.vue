<script setup lang="ts">
import confirmedIcon from '@icons/checkmark-circle-outline.svg';
import oldIcon from '@icons/time-outline.svg';
import { computed } from 'vue';
import { dateAndTime, timeAgo } from '@/pipes/dates';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { useNetwork } from '@/services/platform/network';
import type { CaseSummary } from '@/services/court-cases/case-summary';
import FactLine from '@/views/court/FactLine.vue';

const { summary } = defineProps<{ summary: CaseSummary; exact?: boolean }>();

const clock = useClock();
const network = useNetwork();
const confirmedAt = computed(() => summary.answeredAt);
</script>

<template>
  <FactLine class="soft" :icon="summary.isConfirmed && summary.isFresh ? confirmedIcon : oldIcon">
    <template v-if="confirmedAt">
      <p>
        {{
          t(summary.isConfirmed ? 'court.confirmed' : 'court.lastAnswer', { ago: timeAgo(confirmedAt, clock.now, t) })
        }}
      </p>
      <p v-if="exact || !network.isOnline">
        {{ t('court.lastChecked', { when: dateAndTime(confirmedAt, locale, clock.zone) }) }}
      </p>
    </template>
    <p v-if="!summary.courtCase.record">{{ t('court.neverConfirmed') }}</p>
    <p v-else-if="!summary.isFresh" class="strong">{{ t('court.stale') }}</p>
  </FactLine>
</template>
