<script setup lang="ts">
import megaphoneIcon from '@icons/megaphone.svg';
import { calendarDay } from '@/pipes/dates';
import { usePinnedNotice } from '@/services/articles/pinned-notice';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const notice = usePinnedNotice();
void notice.start();
</script>

<template>
  <!-- The title says whose it is, since "notice" alone would pass for the court's. -->
  <NoticeBox
    v-if="notice.shown"
    role="status"
    :icon="megaphoneIcon"
    :title="t('learn.pinned', { day: calendarDay(notice.shown.postedOn, locale, { month: 'long', day: 'numeric' }) })"
  >
    <span class="text" :lang="notice.shown.language">{{ notice.shown.text }}</span>
  </NoticeBox>
</template>

<style scoped>
.text {
  overflow-wrap: anywhere;
}
</style>
