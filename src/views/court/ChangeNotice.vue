<script setup lang="ts">
import { computed } from 'vue';
import type { HearingChange } from '@/interfaces/court-case';
import { changedValue } from '@/pipes/hearing-change';
import { netMove } from '@/services/court-cases/case-summary';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** The changes that the person has not seen, newest first. */
const { changes } = defineProps<{ changes: HearingChange[] }>();

const move = computed(() => netMove(changes));
const fields = computed(() => [...new Set(changes.map(({ field }) => t(`court.field.${field}`)))].join(', '));
</script>

<template>
  <NoticeBox danger :title="move?.earlier ? t('court.movedEarlier') : undefined">
    <p>{{ t('court.whatChanged', { fields }) }}</p>
    <p v-if="move?.oldValue">
      {{ t('court.was', { value: '' }) }}<s>{{ changedValue(move.field, move.oldValue, locale, t) }}</s>
    </p>
  </NoticeBox>
</template>
