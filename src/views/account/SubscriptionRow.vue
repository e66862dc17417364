<script setup lang="ts">
import cardIcon from '@icons/card-outline.svg';
import familyIcon from '@icons/people-outline.svg';
import { computed } from 'vue';
import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { ROUTES } from '@/interfaces/routes';
import { planEnd } from '@/pipes/plan';
import { now, phoneZone } from '@/services/platform/clock';
import { manageUrl } from '@/services/billing/manage-url';
import { hasPlus, plusUntil } from '@/services/billing/plus';
import { refreshSubscription, subscription } from '@/services/billing/subscription';
import { locale, t } from '@/services/language/language';
import LinkRow from '@/views/shared/LinkRow.vue';
import { onShown } from '@/views/page/use-page';

const name = computed(() => t(`billing.plan.${hasPlus.value ? (subscription.value?.period ?? 'plus') : 'free'}`));
const end = computed(() => {
  const known = subscription.value ?? (hasPlus.value && plusUntil.value ? { endsAt: plusUntil.value } : null);
  return known && planEnd(known, { now: now.value, locale: locale.value, timeZone: phoneZone.value }, t);
});
const hasPaymentProblem = computed(() => subscription.value?.renewal === 'paymentProblem');

onShown(refreshSubscription);
</script>

<template>
  <section class="sheet rows" :aria-label="t('billing.plan.title')">
    <div class="plan stack tight">
      <h2>{{ name }}</h2>
      <p v-if="!hasPlus" class="soft">{{ t('billing.plan.freeHint', { count: FREE_CASE_LIMIT }) }}</p>
      <p v-if="end" :class="hasPlus && hasPaymentProblem ? 'danger' : 'soft'">{{ end }}</p>
    </div>
    <LinkRow v-if="!hasPlus" :icon="familyIcon" :to="{ name: ROUTES.paywall }">{{ t('billing.plan.see') }}</LinkRow>
    <LinkRow v-if="hasPlus || hasPaymentProblem" :icon="cardIcon" :href="manageUrl">
      {{ t('billing.plan.manage') }}
    </LinkRow>
  </section>
</template>

<style scoped>
.plan {
  padding-block: 12px;
}
</style>
