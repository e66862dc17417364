<script setup lang="ts">
defineProps<{ icon: string }>();
</script>

<template>
  <span class="icon" aria-hidden="true" :style="{ '--icon': `url(&quot;${icon}&quot;)` }" />
</template>

<style scoped>
.icon {
  display: inline-block;
  flex: none;
  width: min(1.375em, 32px);
  height: min(1.375em, 32px);
  background: currentcolor;
  mask: var(--icon) center / contain no-repeat;
}
</style>
