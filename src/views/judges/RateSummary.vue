<script setup lang="ts">
import type { GrantRate } from '@/interfaces/api/grant-rates';
import { t } from '@/services/language/language';
import RatePeriods from './RatePeriods.vue';

defineProps<{ name: string; where?: string; sample?: boolean; figure: GrantRate; partialYears: number[] }>();
</script>

<template>
  <div class="summary">
    <div class="strong">{{ name }}</div>
    <div v-if="sample" class="badge">{{ t('judges.sample') }}</div>
    <div v-if="where" class="soft">{{ where }}</div>
    <RatePeriods :figure="figure" :partial-years="partialYears" />
  </div>
</template>

<style scoped>
.summary {
  flex: 1;
  min-width: 0;
}
</style>
