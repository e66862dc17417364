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

defineProps<{ reachesEdge: boolean }>();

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
  <!-- It has a place of its own under the page, so it covers nothing. It stays until closed: some people read slowly. -->
  <div v-if="banner.cases.length > 0" class="banner" :class="{ 'reaches-edge': reachesEdge }" role="alert">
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
  display: flex;
  flex: none;
  align-items: center;
  padding-inline: max(0px, 50vw - 320px) max(4px, 50vw - 316px);
  border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
  font-size: min(1rem, 20px);
  background: var(--accent);
  color: var(--on-accent);
}
.reaches-edge {
  padding-bottom: var(--ion-safe-area-bottom, 0px);
}
.open {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  padding: 8px 0 8px 16px;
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
