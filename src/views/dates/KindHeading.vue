<script setup lang="ts">
import { onMounted, useTemplateRef } from 'vue';
import type { OwnDateKind } from '@/interfaces/own-date';
import { t } from '@/services/language/language';
import AppIcon from '@/views/shared/AppIcon.vue';
import { KIND_LOOKS } from './kind-looks';

defineProps<{ kind: OwnDateKind }>();
defineEmits<{ change: [] }>();

// The row that was tapped to choose it is gone, and a screen reader would be left nowhere.
const heading = useTemplateRef<HTMLElement>('heading');
onMounted(() => heading.value?.focus({ preventScroll: true }));
</script>

<template>
  <div class="row kind">
    <AppIcon class="picture" :icon="KIND_LOOKS[kind].icon" />
    <h2 ref="heading" tabindex="-1">{{ t(`dates.kinds.${kind}`) }}</h2>
    <button type="button" class="strong" @click="$emit('change')">{{ t('dates.form.changeKind') }}</button>
  </div>
</template>

<style scoped>
.kind {
  margin-block: -8px;
  row-gap: 0;
}
h2 {
  flex: 1 1 8rem;
  min-width: 0;
}
.picture,
button {
  color: var(--accent);
}
button {
  min-width: var(--target);
  min-height: var(--target);
  text-decoration: underline;
}
</style>
