<script setup lang="ts">
import chevronIcon from '@icons/chevron-forward.svg';
import { useRouter } from 'vue-router';
import type { UscisCase } from '@/interfaces/api/uscis';
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import AppIcon from '@/views/shared/AppIcon.vue';
import ChangedBadge from '@/views/shared/ChangedBadge.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import LastCheck from './LastCheck.vue';
import PausedNotice from './PausedNotice.vue';
import ReceiptNumber from './ReceiptNumber.vue';
import StatusSummary from './StatusSummary.vue';

const { uscisCase } = defineProps<{ uscisCase: UscisCase }>();

// Not a RouterLink: each of those works out its address again on every navigation, which a long list makes felt.
const router = useRouter();
const casePage = router.resolve({ name: ROUTES.uscisCase, params: { id: uscisCase.id } });
</script>

<template>
  <article class="card sheet stack" :aria-label="uscisCase.label">
    <a class="open stack" :href="casePage.href" @click.prevent="router.push(casePage)">
      <div class="top">
        <div class="whose">
          <div class="row spread">
            <h2>{{ uscisCase.label }}</h2>
            <ChangedBadge v-if="uscisCase.unseenEventId" />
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
    </a>
    <PausedNotice v-if="uscisCase.pausedSince" :since="uscisCase.pausedSince" />
  </article>
</template>

<style scoped>
.card {
  content-visibility: auto;
  contain-intrinsic-size: auto 220px;
}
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
  font-size: 1.375rem;
}
</style>
