<script setup lang="ts">
import chevronIcon from '@icons/chevron-forward.svg';
import type { UscisCase } from '@/interfaces/api/uscis';
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import AppAction from '@/views/shared/AppAction.vue';
import AppIcon from '@/views/shared/AppIcon.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import LastCheck from './LastCheck.vue';
import PausedNotice from './PausedNotice.vue';
import ReceiptNumber from './ReceiptNumber.vue';
import StatusSummary from './StatusSummary.vue';

defineProps<{ uscisCase: UscisCase }>();
</script>

<template>
  <article class="sheet stack" :aria-label="uscisCase.label">
    <AppAction class="open stack" :to="{ name: ROUTES.uscisCase, params: { id: uscisCase.id } }">
      <div class="top">
        <div class="whose">
          <div class="row">
            <h2>{{ uscisCase.label }}</h2>
            <span v-if="uscisCase.unseenEventId" class="badge danger">{{ t('uscis.changed') }}</span>
          </div>
          <ReceiptNumber class="soft" :receipt="uscisCase.receiptNumber" />
        </div>
        <AppIcon class="soft" :icon="chevronIcon" />
      </div>
      <StatusSummary :uscis-case="uscisCase" />
      <NoticeBox v-if="uscisCase.action" :title="t('uscis.todo.title')">
        {{ t(`uscis.todo.${uscisCase.action}`) }}
      </NoticeBox>
      <LastCheck v-if="uscisCase.lastCheckedAt" :at="uscisCase.lastCheckedAt" />
    </AppAction>
    <PausedNotice v-if="uscisCase.pausedSince" :since="uscisCase.pausedSince" />
  </article>
</template>

<style scoped>
.open {
  color: inherit;
  text-decoration: none;
}
.top {
  display: flex;
  align-items: center;
  gap: 8px;
}
.whose {
  flex: 1;
  min-width: 0;
}
h2 {
  min-width: 0;
  font-size: 1.125rem;
}
</style>
