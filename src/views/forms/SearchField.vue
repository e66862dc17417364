<script setup lang="ts">
import searchIcon from '@icons/search.svg';
import AppIcon from '@/views/shared/AppIcon.vue';

defineProps<{ label: string }>();
const text = defineModel<string>({ required: true });
</script>

<template>
  <div class="search">
    <AppIcon class="soft glass" :icon="searchIcon" />
    <!-- Not v-model, which waits for Android's keyboard to finish a word. -->
    <input
      class="control"
      type="search"
      enterkeyhint="search"
      autocomplete="off"
      maxlength="100"
      :value="text"
      :aria-label="label"
      :placeholder="label"
      @input="text = ($event.target as HTMLInputElement).value"
    />
  </div>
</template>

<style scoped>
.search {
  position: relative;
  display: flex;
  align-items: center;
}
.glass {
  position: absolute;
  left: 12px;
}
.control {
  padding-left: calc(20px + min(1.375em, 32px));
  text-overflow: ellipsis;
}
</style>
