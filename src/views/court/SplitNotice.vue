<script setup lang="ts">
import { dayAndTime } from '@/pipes/court-time';
import { nameList } from '@/pipes/name-list';
import type { Split } from '@/services/court-cases/relatives';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** The one who has moved is not given the others' date, lest it be taken for their own. */
defineProps<{ split: Split; hasMoved: boolean }>();
</script>

<template>
  <NoticeBox :title="t('court.split.title', { names: nameList(split.moved, locale, t) })">
    {{
      t(hasMoved ? 'court.split.others' : 'court.split.text', {
        names: nameList(split.staying, locale, t),
        when: dayAndTime(split.hearing, locale),
      })
    }}
  </NoticeBox>
</template>
