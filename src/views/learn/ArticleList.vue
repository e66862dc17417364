<script setup lang="ts">
import type { ArticleCard } from '@/interfaces/article';
import { groupByTopic } from '@/services/articles/arrange-articles';
import GrowingList from '@/views/shared/GrowingList.vue';
import ArticleRow from './ArticleRow.vue';

const { byTopic } = defineProps<{ cards: ArticleCard[]; byTopic?: boolean; listKey?: string }>();

const ON_FIRST_SCREEN = 4;
const WITHOUT_SCROLLING = 16;
const groupsOf = (cards: ArticleCard[]) => (byTopic ? groupByTopic(cards) : [{ topic: '', cards }]);
</script>

<template>
  <GrowingList
    v-slot="{ shown }"
    class="stack loose"
    :items="cards"
    :step="ON_FIRST_SCREEN"
    :at-least="WITHOUT_SCROLLING"
    :list-key="listKey"
  >
    <section v-for="group in groupsOf(shown)" :key="group.topic" class="stack">
      <h2 v-if="group.topic">{{ group.topic }}</h2>
      <div class="sheet rows">
        <ul class="rows plain-list">
          <li v-for="card in group.cards" :key="card.slug"><ArticleRow :card="card" /></li>
        </ul>
      </div>
    </section>
  </GrowingList>
</template>
