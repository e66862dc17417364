<script setup lang="ts">
import type { ArticleCard } from '@/interfaces/article';
import { ROUTES } from '@/interfaces/routes';
import { calendarDay } from '@/pipes/dates';
import { language, locale, t } from '@/services/language/language';
import LinkRow from '@/views/shared/LinkRow.vue';

defineProps<{ card: ArticleCard }>();
</script>

<template>
  <LinkRow :to="{ name: ROUTES.article, params: { slug: card.slug } }">
    <span class="words stack tight">
      <span class="title" :lang="card.language">{{ card.title }}</span>
      <span class="soft" :lang="card.language">{{ card.summary }}</span>
      <time v-if="card.kind !== 'guide'" class="day strong" :datetime="card.asOf">{{
        calendarDay(card.asOf, locale)
      }}</time>
      <span v-if="card.language !== language" class="badge">{{ t(`learn.onlyIn.${card.language}`) }}</span>
    </span>
  </LinkRow>
</template>

<style scoped>
.words {
  padding-block: 6px;
  font-weight: 400;
}
.title {
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.3;
}
.day {
  color: var(--accent);
}
.badge {
  align-self: flex-start;
}
</style>
