<script setup lang="ts">
import type { Offer, Period } from '@/interfaces/subscription';
import { planPrice } from '@/pipes/plan';
import { t } from '@/services/language/language';

defineProps<{ offers: Offer[] }>();
const chosen = defineModel<Period>({ required: true });
</script>

<template>
  <fieldset class="stack">
    <legend class="visually-hidden">{{ t('billing.choosePlan') }}</legend>
    <label v-for="offer in offers" :key="offer.period" class="plan pressable">
      <input v-model="chosen" type="radio" name="plan" :value="offer.period" />
      <span class="words row spread">
        <span class="strong">{{ t(`billing.period.${offer.period}`) }}</span>
        <span class="price">{{ planPrice(offer, t) }}</span>
      </span>
    </label>
  </fieldset>
</template>

<style scoped>
.plan {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 8px 12px;
  border: 2px solid var(--line);
  border-radius: var(--control-radius);
  cursor: pointer;
}
.plan:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-wash);
}
input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--accent);
}
.words {
  flex: 1;
  min-width: 0;
  row-gap: 0;
}
.price {
  font: 800 1.125rem var(--heading-font);
}
</style>
