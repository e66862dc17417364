<script setup lang="ts">
import { computed } from 'vue';
import type { TimelineStep } from '@/interfaces/api/uscis';
import { calendarDay } from '@/pipes/dates';
import { uscisWords } from '@/pipes/uscis-status';
import { language, locale } from '@/services/language/language';

const { steps } = defineProps<{ steps: TimelineStep[] }>();

const shown = computed(() =>
  steps.map(({ date, text, textEs }) => ({ date, ...uscisWords(text, textEs, language.value) })),
);
</script>

<template>
  <ol class="plain-list">
    <li v-for="({ date, text, lang }, index) in shown" :key="index">
      <time class="strong" :datetime="date">{{ calendarDay(date, locale) }}</time>
      <p :lang="lang">{{ text }}</p>
    </li>
  </ol>
</template>

<style scoped>
li {
  position: relative;
  padding-left: 28px;
}
li::before {
  content: '';
  position: absolute;
  top: calc(0.7em - 7px);
  left: 0;
  width: 14px;
  height: 14px;
  box-sizing: border-box;
  border: 2px solid var(--line-strong);
  border-radius: 50%;
}
li:first-child::before {
  border-color: var(--accent);
  background: var(--accent);
}
li:not(:last-child) {
  padding-bottom: 16px;
}
li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: calc(0.7em + 11px) auto calc(11px - 0.7em) 6px;
  width: 2px;
  background: var(--line);
}
</style>
