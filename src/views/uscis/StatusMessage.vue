<script setup lang="ts">
import { computed } from 'vue';
import { statusParagraphs, uscisWords } from '@/pipes/uscis-status';
import { language, t } from '@/services/language/language';
import AppAction from '@/views/shared/AppAction.vue';

const { english, spanish } = defineProps<{ english: string; spanish: string | null }>();

const message = computed(() => uscisWords(english, spanish, language.value));
const paragraphs = computed(() => statusParagraphs(message.value.text));
</script>

<template>
  <section class="message sheet stack">
    <h2>{{ t('uscis.status.message') }}</h2>
    <p v-if="message.lang !== language" class="soft">{{ t('uscis.status.englishOnly') }}</p>
    <p v-for="(pieces, index) in paragraphs" :key="index" :lang="message.lang">
      <template v-for="({ text, href }, at) in pieces" :key="at">
        <AppAction v-if="href" :href="href">{{ text }}</AppAction>
        <template v-else>{{ text }}</template>
      </template>
    </p>
  </section>
</template>

<style scoped>
.message {
  user-select: text;
}
</style>
