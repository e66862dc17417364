<script setup lang="ts">
import { receiptGroups } from '@/pipes/receipt';

defineProps<{ receipt: string }>();
</script>

<template>
  <span class="receipt" translate="no">
    <span v-for="(group, index) in receiptGroups(receipt)" :key="index">{{ group }}</span>
  </span>
</template>

<style scoped>
/* The gaps are not characters, so a copied number is the one that USCIS's site takes. */
.receipt {
  font-variant-numeric: tabular-nums;
  user-select: all;
}
.receipt > * {
  display: inline-block;
  margin-right: 0.25em;
}
</style>
