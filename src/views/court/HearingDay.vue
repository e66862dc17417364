<script setup lang="ts">
import guideIcon from '@icons/book-outline.svg';
import bringIcon from '@icons/document-text-outline.svg';
import directionsIcon from '@icons/navigate-outline.svg';
import familyIcon from '@icons/people-outline.svg';
import arriveIcon from '@icons/time-outline.svg';
import onlineIcon from '@icons/videocam-outline.svg';
import { computed } from 'vue';
import type { Hearing } from '@/interfaces/hearing';
import { directionsLink } from '@/pipes/court-place';
import { clockTime } from '@/pipes/court-time';
import { arrivalTime, type HearingStage } from '@/services/court-cases/hearing-stage';
import { locale, t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import LinkRow from '@/views/shared/LinkRow.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import CallCourtButton from './CallCourtButton.vue';
import FactLine from './FactLine.vue';
import { guide } from './links';

/** From the day before a hearing until it is over: the way there, and what to do. None of it needs the internet to be read. */
const { hearing, stage, inPerson } = defineProps<{
  hearing: Hearing;
  stage: HearingStage;
  inPerson: boolean;
  phone?: string | null;
}>();

const way = computed(() => (inPerson ? 'inPerson' : 'online'));
const kind = computed(() => (stage === 'evening' ? 'soft' : 'primary'));
const arrival = computed(() => {
  const time = inPerson && hearing.time && arrivalTime(hearing.time);
  return time ? t('court.day.arriveBy', { time: clockTime(time, locale.value) }) : t(`court.day.arrive.${way.value}`);
});
</script>

<template>
  <AppButton
    v-if="inPerson && hearing.address"
    :kind="kind"
    :icon="directionsIcon"
    :href="directionsLink(hearing.address)"
  >
    {{ t('court.day.directions') }}
  </AppButton>
  <AppButton v-if="hearing.link" :kind="inPerson ? 'soft' : kind" :icon="onlineIcon" :href="hearing.link">
    {{ t('court.join') }}
  </AppButton>
  <p v-else-if="!inPerson" class="strong">{{ t('court.noLink') }}</p>

  <NoticeBox v-if="stage === 'started' || stage === 'evening'" danger :title="t('court.started.title')">
    {{ t(`court.started.${way}`) }}
    <template #actions><CallCourtButton :phone="phone" /></template>
  </NoticeBox>
  <template v-else>
    <FactLine :icon="arriveIcon">{{ arrival }}</FactLine>
    <FactLine :icon="bringIcon">{{ t(`court.day.bring.${way}`) }}</FactLine>
    <p class="strong">{{ t(`court.day.trouble.${way}`) }}</p>
    <CallCourtButton :phone="phone" />
    <div class="rows">
      <LinkRow :icon="guideIcon" :to="guide('hearing-day')">{{ t('court.guide.hearingDay') }}</LinkRow>
      <LinkRow :icon="familyIcon" :to="guide('family-plan')">{{ t('court.guide.familyPlan') }}</LinkRow>
    </div>
  </template>
</template>
