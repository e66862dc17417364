<script setup lang="ts">
import { ref } from 'vue';
import type { RateSource } from '@/interfaces/api/grant-rates';
import { calendarDay } from '@/pipes/dates';
import { locale, t } from '@/services/language/language';

const { open } = defineProps<{ source: RateSource; hasSample?: boolean; open?: boolean }>();
const wasOpened = ref(open);
</script>

<template>
  <details :open="open" @toggle="wasOpened = true">
    <summary class="strong">{{ t('judges.about.title') }}</summary>
    <div v-if="wasOpened" class="stack">
      <p>{{ t('judges.about.method') }}</p>
      <p>{{ t('judges.about.limits') }}</p>
      <p class="soft">{{ t('judges.about.partial') }}</p>
      <p class="soft">
        {{
          t(`judges.about.${source.imported ? 'imported' : 'starting'}`, { date: calendarDay(source.through, locale) })
        }}
      </p>
      <p v-if="hasSample" class="soft">{{ t('judges.about.sample') }}</p>
    </div>
  </details>
</template>

<style scoped>
summary {
  padding-block: 13px;
  color: var(--accent);
  cursor: pointer;
}
.stack {
  padding-bottom: 16px;
}
</style>
