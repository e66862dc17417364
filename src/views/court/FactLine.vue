<script setup lang="ts">
import type { Component } from 'vue';
import AppIcon from '@/views/shared/AppIcon.vue';

defineProps<{ icon: Component }>();
</script>

<template>
  <div class="fact">
    <AppIcon class="soft" :icon="icon" />
    <div><slot /></div>
  </div>
</template>

<style scoped>
.fact {
  display: flex;
  gap: 10px;
}
.fact > div {
  min-width: 0;
}
</style>
