<script setup lang="ts">
import { computed, ref } from 'vue';
import type { ArticleCard } from '@/interfaces/article';
import { groupByTopic } from '@/services/articles/arrange-articles';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import ArticleRow from './ArticleRow.vue';

const { cards, byTopic } = defineProps<{ cards: ArticleCard[]; byTopic: boolean }>();

const AT_A_TIME = 12;
const shown = ref(AT_A_TIME);
const groups = computed(() => {
  const first = cards.slice(0, shown.value);
  return byTopic ? groupByTopic(first) : [{ topic: '', cards: first }];
});
</script>

<template>
  <section v-for="group in groups" :key="group.topic" class="stack">
    <h2 v-if="group.topic">{{ group.topic }}</h2>
    <div class="sheet rows">
      <ul class="rows plain-list">
        <li v-for="card in group.cards" :key="card.slug"><ArticleRow :card="card" /></li>
      </ul>
    </div>
  </section>
  <AppButton v-if="cards.length > shown" kind="soft" @click="shown += AT_A_TIME">{{ t('learn.more') }}</AppButton>
</template>
