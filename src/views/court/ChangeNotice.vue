<script setup lang="ts">
import { computed } from 'vue';
import type { HearingChange } from '@/interfaces/court-case';
import { changedValue } from '@/pipes/hearing-change';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** The changes that the person has not seen, newest first. */
const { changes } = defineProps<{ changes: HearingChange[] }>();

const lastMove = computed(() => changes.find(({ field, earlier }) => earlier || field === 'date'));
const fields = computed(() => [...new Set(changes.map(({ field }) => t(`court.field.${field}`)))].join(', '));
</script>

<template>
  <NoticeBox danger :title="lastMove?.earlier ? t('court.movedEarlier') : undefined">
    <p>{{ t('court.whatChanged', { fields }) }}</p>
    <p v-if="lastMove?.oldValue">
      {{ t('court.was', { value: '' }) }}<s>{{ changedValue(lastMove.field, lastMove.oldValue, locale, t) }}</s>
    </p>
  </NoticeBox>
</template>
