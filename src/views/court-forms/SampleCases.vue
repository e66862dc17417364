<script setup lang="ts">
import samples from '@data/sample-court-cases.json';
import { computed, ref } from 'vue';
import type { CaseIdentity } from '@/interfaces/court-case';
import type { MessageKey } from '@/interfaces/language';
import { t } from '@/services/language/language';
import { usePrivateNumbers } from '@/services/platform/private-numbers';
import AppButton from '@/views/shared/AppButton.vue';
import LinkRow from '@/views/shared/LinkRow.vue';

const privateNumbers = usePrivateNumbers();

const FIRST_SHOWN = 2;

const emit = defineEmits<{ choose: [identity: CaseIdentity] }>();
const showsAll = ref(false);
const offered = computed(() =>
  samples
    .filter(({ aNumber }) => !privateNumbers.aNumbers.includes(aNumber))
    .slice(0, showsAll.value ? undefined : FIRST_SHOWN),
);
</script>

<template>
  <section class="sheet">
    <h2>{{ t('demo.courtSamples') }}</h2>
    <div class="rows">
      <LinkRow
        v-for="{ name, aNumber, nationality, situation } in offered"
        :key="aNumber"
        @click="emit('choose', { label: name, aNumber, nationality })"
      >
        {{ name }}: {{ t(`demo.situation.${situation}` as MessageKey) }}
      </LinkRow>
    </div>
    <AppButton v-if="!showsAll" class="more" kind="plain" @click="showsAll = true">{{
      t('demo.moreSamples')
    }}</AppButton>
  </section>
</template>

<style scoped>
.more {
  width: 100%;
  margin-bottom: -12px;
}
</style>
