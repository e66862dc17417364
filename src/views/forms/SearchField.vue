<script setup lang="ts">
import { defineCustomElement } from '@ionic/core/components/ion-searchbar.js';
import type { SearchbarCustomEvent } from '@ionic/vue';
import { useTemplateRef, watch } from 'vue';
import { t } from '@/services/language/language';

// Defined here, not imported from @ionic/vue, which would put it in the start-up script.
defineCustomElement();

const { label } = defineProps<{ label: string }>();
const text = defineModel<string>({ required: true });
const bar = useTemplateRef<HTMLIonSearchbarElement>('bar');

// Ionic names these two in English, and has no setting for it.
watch([bar, () => label], async ([element]) => {
  (await element?.getInputElement())?.setAttribute('aria-label', label);
  element?.querySelector('.searchbar-clear-button')?.setAttribute('aria-label', t('common.clearSearch'));
});

const type = (event: SearchbarCustomEvent) => (text.value = event.detail.value ?? '');
</script>

<template>
  <ion-searchbar ref="bar" enterkeyhint="search" maxlength="100" :value="text" :placeholder="label" @ionInput="type" />
</template>

<style scoped>
ion-searchbar:is(.ios, .md) {
  --background: var(--sheet);
  --color: var(--ink);
  --placeholder-color: var(--ink-soft);
  --placeholder-opacity: 1;
  --icon-color: var(--ink-soft);
  --clear-button-color: var(--ink-soft);
  --border-radius: var(--control-radius);
  --box-shadow: none;
  min-height: 0;
  padding: 0;
}
ion-searchbar:is(.ios, .md) :deep(.searchbar-input) {
  min-height: var(--target);
  /* Ionic's rules for iOS outweigh any selector of a sensible length. */
  padding: 11px var(--room-to-clear, 14px) 11px 44px !important;
  border: 1.5px solid var(--line-strong);
  font-size: max(1rem, 16px);
  line-height: 1.4;
  text-overflow: ellipsis;
}
.searchbar-has-value {
  --room-to-clear: var(--target);
}
ion-searchbar :deep(input::-webkit-search-cancel-button) {
  display: none;
}
ion-searchbar:is(.ios, .md) :deep(.searchbar-input:focus-visible) {
  outline: 3px solid var(--accent);
  outline-offset: -3px;
}
ion-searchbar:is(.ios, .md) :deep(.searchbar-search-icon) {
  inset: 0 auto 0 14px;
  width: 22px;
  height: 100%;
}
ion-searchbar:is(.ios, .md) :deep(.searchbar-clear-button) {
  right: 0;
  width: var(--target);
}
ion-searchbar:is(.ios, .md) :deep(.searchbar-clear-icon) {
  width: 22px;
}
</style>
