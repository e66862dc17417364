<script setup lang="ts">
import { computed } from 'vue';
import { useOverview } from '@/services/agenda/overview';
import DateRow from './DateRow.vue';

/** On a case's card: its next date, below the latest that is overdue, which must not hide it. */
const { caseId } = defineProps<{ caseId: string }>();

const overview = useOverview();
const items = computed(() => {
  const open = overview.openOfCase(caseId);
  const overdue = open.findLast((item) => overview.overdue.includes(item));
  return [overdue ?? [], open.find((item) => !overview.overdue.includes(item)) ?? []].flat();
});
</script>

<template>
  <div v-if="items.length > 0" class="rows next"><DateRow v-for="item in items" :key="item.id" :item="item" /></div>
</template>

<style scoped>
.next {
  margin-bottom: -6px;
  padding-top: 4px;
  border-top: 1px solid var(--line);
}
</style>
