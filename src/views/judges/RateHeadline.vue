<script setup lang="ts">
import { computed } from 'vue';
import type { SubjectRate } from '@/interfaces/api/grant-rates';
import { rateMeaning } from '@/pipes/grant-rate';
import { t } from '@/services/language/language';
import RatePeriods from './RatePeriods.vue';

const { subject, partialYears } = defineProps<{ subject: SubjectRate; partialYears: number[] }>();
const meaning = computed(() => rateMeaning(subject, partialYears, t));
</script>

<template>
  <section class="sheet stack">
    <div>
      <p class="strong">{{ t('judges.granted') }}</p>
      <RatePeriods large :figure="subject" :partial-years="partialYears" />
    </div>
    <p>{{ meaning }}</p>
  </section>
</template>
