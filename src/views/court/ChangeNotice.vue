<script setup lang="ts">
import { computed } from 'vue';
import type { ChangedField, HearingChange } from '@/interfaces/court-case';
import type { SavedHearing } from '@/interfaces/hearing';
import { capitalized, dayAndTime } from '@/pipes/court-time';
import { changedValue } from '@/pipes/hearing-change';
import { describeNews } from '@/services/court-cases/case-news';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** The changes that the person has not seen, newest first. */
const { changes, coming } = defineProps<{ changes: HearingChange[]; coming: SavedHearing[] }>();

/** A card shows these nowhere else, so their new value is given here. */
const NOT_ON_CARD: ChangedField[] = ['type', 'clock'];

const news = computed(() => describeNews(changes, coming));
const fields = computed(() => news.value.changes.map(({ field }) => t(`court.field.${field}`)).join(', '));
const fieldName = (field: ChangedField) => capitalized(t(`court.field.${field}`));
</script>

<template>
  <NoticeBox danger :title="news.isEarlier ? t('court.movedEarlier') : undefined" data-testid="news">
    <p>{{ fields ? t('court.whatChanged', { fields }) : t('court.changedBack') }}</p>
    <p v-if="news.was">
      {{ t('court.was', { value: '' })
      }}<component :is="news.wasStillStands ? 'span' : 's'">{{ dayAndTime(news.was, locale) }}</component>
    </p>
    <template v-for="{ field, oldValue, newValue } in news.changes" :key="field">
      <p v-if="NOT_ON_CARD.includes(field)">{{ fieldName(field) }}: {{ changedValue(field, newValue, locale, t) }}</p>
      <p v-else-if="(field === 'appeal' || field === 'brief') && oldValue">
        {{ t('court.deadline.was', { day: changedValue(field, oldValue, locale, t) }) }}
      </p>
    </template>
  </NoticeBox>
</template>
