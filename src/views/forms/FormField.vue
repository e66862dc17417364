<script setup lang="ts">
import alertIcon from '@icons/alert-circle.svg';
import { computed, useId } from 'vue';
import AppIcon from '@/views/shared/AppIcon.vue';

const { hint, error } = defineProps<{ label?: string; hint?: string; error?: string }>();

const id = useId();
/** The attributes that tie a control to this label, hint and error. */
const control = computed(() => ({
  id,
  'aria-invalid': error ? true : undefined,
  'aria-describedby': [error && `${id}-error`, hint && `${id}-hint`].filter(Boolean).join(' ') || undefined,
}));
</script>

<template>
  <div class="stack tight">
    <label v-if="label" class="strong" :for="id">{{ label }}</label>
    <p v-if="hint" :id="`${id}-hint`" class="soft">{{ hint }}</p>
    <slot :control="control" />
    <p v-if="error" :id="`${id}-error`" class="error danger strong" role="alert">
      <AppIcon :icon="alertIcon" />{{ error }}
    </p>
  </div>
</template>

<style scoped>
.error {
  display: flex;
  gap: 6px;
}
</style>
