<script setup lang="ts">
import cardIcon from '@icons/card-outline.svg';
import familyIcon from '@icons/people-outline.svg';
import { computed } from 'vue';
import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { ROUTES } from '@/interfaces/routes';
import { planEnd } from '@/pipes/plan';
import { usePendingPayment } from '@/services/billing/pending-payment';
import { useSubscription } from '@/services/billing/subscription';
import { locale, t } from '@/services/language/language';
import { usePlus } from '@/services/plan/plus';
import { useClock } from '@/services/platform/clock';
import LinkRow from '@/views/shared/LinkRow.vue';
import { onShown } from '@/views/page/use-page';

const clock = useClock();
const pendingPayment = usePendingPayment();
const plus = usePlus();
const subscription = useSubscription();

const name = computed(() => t(`billing.plan.${plus.isActive ? (subscription.latest?.period ?? 'plus') : 'free'}`));
const end = computed(() => {
  const known = subscription.latest ?? (plus.isActive && plus.until ? { endsAt: plus.until } : null);
  return known && planEnd(known, { now: clock.now, locale: locale.value, timeZone: clock.zone }, t);
});
const hasPaymentProblem = computed(() => subscription.latest?.renewal === 'paymentProblem');

onShown(subscription.refresh);
</script>

<template>
  <section class="sheet rows" :aria-label="t('billing.plan.title')">
    <div class="plan stack tight">
      <h2>{{ name }}</h2>
      <p v-if="!plus.isActive" class="soft">{{ t('billing.plan.freeHint', { count: FREE_CASE_LIMIT }) }}</p>
      <p v-if="end" :class="plus.isActive && hasPaymentProblem ? 'danger' : 'soft'">{{ end }}</p>
      <p v-if="pendingPayment.isWaiting">{{ t('billing.outcome.pending') }}</p>
    </div>
    <LinkRow v-if="!plus.isActive" :icon="familyIcon" :to="{ name: ROUTES.paywall }">{{
      t('billing.plan.see')
    }}</LinkRow>
    <LinkRow v-if="plus.isActive || hasPaymentProblem" :icon="cardIcon" :href="subscription.manageUrl">
      {{ t('billing.plan.manage') }}
    </LinkRow>
  </section>
</template>

<style scoped>
.plan {
  padding-block: 12px;
}
</style>
