<script setup lang="ts">
import type { Component } from 'vue';

defineProps<{ icon: Component }>();
</script>

<template>
  <component :is="icon" class="icon" aria-hidden="true" />
</template>

<style scoped>
.icon {
  flex: none;
  width: min(1.375em, 32px);
  height: min(1.375em, 32px);
  fill: currentcolor;
}
</style>
