<script setup lang="ts">
defineProps<{ words: string[] }>();
</script>

<template>
  <ol class="words" translate="no" data-testid="passphrase">
    <li v-for="(word, index) in words" :key="index">{{ word }}</li>
  </ol>
</template>

<style scoped>
.words {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 7.5rem), 1fr));
  gap: 8px;
  margin: 0;
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--accent-wash);
  list-style-position: inside;
  user-select: text;
}
li {
  font-size: 1.125rem;
  font-weight: 700;
}
li::marker {
  color: var(--ink-soft);
  font-size: 1rem;
  font-weight: 400;
}
</style>
