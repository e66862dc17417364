<script setup lang="ts">
import checkIcon from '@icons/checkmark.svg';
import { computed, ref } from 'vue';
import type { PickerOption } from '@/interfaces/picker';
import { foldText } from '@/interfaces/typed-text';
import { t } from '@/services/language/language';
import { matchesSearch } from '@/services/search/matches-search';
import AppDialog from '@/views/overlays/AppDialog.vue';
import AppIcon from '@/views/shared/AppIcon.vue';
import GrowingList from '@/views/shared/GrowingList.vue';
import SearchField from './SearchField.vue';

const { options } = defineProps<{ title: string; options: PickerOption[]; chosen: string }>();
const emit = defineEmits<{ choose: [value: string]; dismiss: [] }>();

const OPTIONS_ON_SCREEN = 12;
const query = ref('');
const searchable = computed(() =>
  options.map((option) => ({ option, text: foldText(`${option.label} ${option.aliases ?? ''}`) })),
);
const matches = computed(() => {
  const start = foldText(query.value);
  if (!start) return options;
  const found = searchable.value.filter(({ text }) => matchesSearch(text, start));
  // "India" must come before "British Indian Ocean Territory".
  return found
    .toSorted((a, b) => Number(b.text.startsWith(start)) - Number(a.text.startsWith(start)))
    .map(({ option }) => option);
});
</script>

<template>
  <AppDialog :title="title" @dismiss="emit('dismiss')">
    <template #pinned><SearchField v-model="query" :label="t('common.search')" /></template>
    <template #default="{ close }">
      <p v-if="matches.length === 0" class="soft" role="status">{{ t('common.noMatches') }}</p>
      <GrowingList
        v-slot="{ shown }"
        class="options rows"
        :items="matches"
        :step="OPTIONS_ON_SCREEN"
        :at-least="matches.length"
        :list-key="query"
      >
        <button
          v-for="option in shown"
          :key="option.value"
          type="button"
          :aria-current="option.value === chosen"
          @click="
            emit('choose', option.value);
            close();
          "
        >
          {{ option.label }}<AppIcon v-if="option.value === chosen" :icon="checkIcon" />
        </button>
      </GrowingList>
    </template>
  </AppDialog>
</template>

<style scoped>
.options button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: var(--target);
  padding: 6px 4px;
  outline-offset: -3px;
  content-visibility: auto;
  contain-intrinsic-size: auto 36px;
}
[aria-current='true'] {
  color: var(--accent);
  font-weight: 700;
}
</style>
