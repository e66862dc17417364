<script setup lang="ts">
import placeIcon from '@icons/location-outline.svg';
import judgeIcon from '@icons/person-outline.svg';
import onlineIcon from '@icons/videocam-outline.svg';
import { computed } from 'vue';
import type { SavedHearing } from '@/interfaces/hearing';
import { countdown } from '@/pipes/countdown';
import { courtNameBeside, judgeName, placeText } from '@/pipes/court-place';
import { capitalized, courtTime, hearingDay, phoneTime } from '@/pipes/court-time';
import { calendarDay } from '@/pipes/dates';
import { hearingPhase } from '@/services/family/hearing-phase';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import CalendarLeaf from '@/views/shared/CalendarLeaf.vue';
import FactLine from './FactLine.vue';
import LateNotice from './LateNotice.vue';

/** When, where and before whom. `sure` is false for a date that is old, past or contested. */
const { hearing } = defineProps<{ hearing: SavedHearing; sure: boolean; namesSource: boolean }>();

const clock = useClock();

const phase = computed(() => hearingPhase(hearing, clock.now));
const onPhone = computed(() => phoneTime(hearing, clock.zone, locale.value));
const showsAddress = computed(() => hearing.medium !== 'online' || phase.value === 'started');
const courtName = computed(() => courtNameBeside(hearing.court, showsAddress.value ? hearing.address : null));
</script>

<template>
  <div class="stack" data-testid="hearing">
    <p v-if="namesSource || hearing.source !== 'listed'" class="strong">{{ t(`court.source.${hearing.source}`) }}</p>
    <div class="when">
      <CalendarLeaf
        :month="calendarDay(hearing.day, locale, { month: 'short' })"
        :day="String(Number(hearing.day.slice(-2)))"
        :faded="!sure"
      />
      <div>
        <p class="day">{{ capitalized(hearingDay(hearing.day, locale)) }}</p>
        <p class="strong">{{ courtTime(hearing, locale, t) }}</p>
        <p v-if="onPhone" class="soft">{{ t('court.phoneTime', { time: onPhone }) }}</p>
        <p v-if="phase === 'coming'" class="strong" :class="sure ? 'countdown' : 'soft'">
          {{ countdown(hearing, clock.now, clock.zone, t) }}
        </p>
      </div>
    </div>
    <FactLine :icon="hearing.medium === 'online' ? onlineIcon : placeIcon">
      <p class="strong">{{ t(`court.medium.${hearing.medium ?? 'unknown'}`) }}</p>
      <p v-if="courtName">{{ courtName }}</p>
      <p v-if="showsAddress">
        {{ hearing.address ? placeText(hearing.address) : t('court.noAddress') }}
      </p>
    </FactLine>
    <LateNotice v-if="phase === 'started'" :hearing="hearing" />
    <FactLine v-if="hearing.judge" :icon="judgeIcon">{{
      t('court.judge', { name: judgeName(hearing.judge) })
    }}</FactLine>
  </div>
</template>

<style scoped>
.when {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 8px 14px;
}
.when > div {
  flex: 1 1 9rem;
  min-width: 0;
}
.day {
  margin-bottom: 2px;
  font-family: var(--heading-font);
  font-size: 1.1875rem;
  font-weight: 800;
  line-height: 1.2;
}
.countdown {
  color: var(--accent);
}
</style>
