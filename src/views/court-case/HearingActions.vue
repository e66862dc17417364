<script setup lang="ts">
import onlineIcon from '@icons/videocam-outline.svg';
import { computed } from 'vue';
import type { CourtZone, SavedHearing } from '@/interfaces/hearing';
import type { CaseSummary } from '@/services/court-cases/case-summary';
import { discardHearing, keepOnly, setZone } from '@/services/court-cases/hearing-choices';
import { zoneOfAddress } from '@/services/court-answer/zone-of-address';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import { mayStopReminding } from './may-stop-reminding';
import ZoneField from '@/views/court-forms/ZoneField.vue';

const { summary, hearing } = defineProps<{ summary: CaseSummary; hearing: SavedHearing }>();

const id = computed(() => summary.courtCase.id);
const others = computed(() => summary.coming.filter((other) => other !== hearing));
// It stays after a choice, so that a wrong one can be mended.
const asksZone = computed(
  () => !hearing.zone || (hearing.source !== 'notice' && !zoneOfAddress(hearing.address ?? '')),
);

async function keep() {
  if (others.value.length === 0 || (await mayStopReminding(others.value))) await keepOnly(id.value, hearing);
}

async function discard() {
  if (await mayStopReminding([hearing])) await discardHearing(id.value, hearing);
}

const chooseZone = (zone: CourtZone | '') => setZone(id.value, hearing, zone || null);
</script>

<template>
  <AppButton v-if="hearing.link" kind="soft" :icon="onlineIcon" :href="hearing.link">{{ t('court.join') }}</AppButton>
  <p v-else-if="hearing.medium === 'online'">{{ t('courtCase.noLink') }}</p>
  <ZoneField v-if="asksZone" :model-value="hearing.zone ?? ''" @update:model-value="chooseZone" />
  <AppButton v-if="summary.needsChoice" kind="soft" @click="keep">
    {{ t(others.length > 0 ? 'courtCase.choice.keepOnly' : 'courtCase.choice.keep') }}
  </AppButton>
  <AppButton
    v-if="others.length === 0 && (summary.needsChoice || hearing.source === 'dropped')"
    kind="danger"
    @click="discard"
  >
    {{ t('courtCase.choice.discard') }}
  </AppButton>
</template>
