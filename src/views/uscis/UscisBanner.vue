<script setup lang="ts">
import closeIcon from '@icons/close.svg';
import bellIcon from '@icons/notifications.svg';
import { computed } from 'vue';
import { t } from '@/services/language/language';
import { useTappedNotification } from '@/services/platform/tapped-notification';
import { useUscisBanner } from '@/services/uscis/banner';
import AppAction from '@/views/shared/AppAction.vue';
import AppIcon from '@/views/shared/AppIcon.vue';
import IconButton from '@/views/shared/IconButton.vue';

const banner = useUscisBanner();

const onlyCase = computed(() => (banner.cases.length === 1 ? banner.cases[0] : undefined));
const text = computed(() =>
  onlyCase.value
    ? t('uscis.banner.one', { label: onlyCase.value.label })
    : t('uscis.banner.many', { count: banner.cases.length }),
);

function open() {
  useTappedNotification().target = { type: 'uscis', caseId: onlyCase.value?.id };
  banner.dismiss();
}
</script>

<template>
  <!-- It stays until it is tapped or closed: some people read slowly. -->
  <div v-if="banner.cases.length > 0" class="banner" role="alert">
    <AppAction class="open" @click="open">
      <AppIcon :icon="bellIcon" />
      <span class="words">
        <strong>{{ text }}</strong> <span>{{ t('uscis.banner.open') }}</span>
      </span>
    </AppAction>
    <IconButton class="close" :icon="closeIcon" :label="t('common.close')" @click="banner.dismiss()" />
  </div>
</template>

<style scoped>
.banner {
  position: fixed;
  inset: calc(8px + var(--ion-safe-area-top, 0px)) 8px auto;
  z-index: 1000;
  display: flex;
  align-items: center;
  max-width: 624px;
  margin-inline: auto;
  padding-right: 4px;
  border-radius: var(--sheet-radius);
  background: var(--accent);
  color: var(--on-accent);
}
.open {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  padding: 12px 0 12px 16px;
}
.words {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.banner .close {
  color: inherit;
}
.banner :focus-visible {
  outline-color: var(--on-accent);
  outline-offset: -6px;
}
</style>
