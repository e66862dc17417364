<script setup lang="ts">
import calendarIcon from '@icons/calendar-clear-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import MissingCase from '@/views/court-case/MissingCase.vue';
import { useNavigation } from '@/views/page/use-page';
import AppButton from '@/views/shared/AppButton.vue';
import EmptyState from '@/views/shared/EmptyState.vue';

const family = useFamily();
const navigation = useNavigation();
</script>

<template>
  <MissingCase v-if="family.storage !== 'ready' || family.damaged.length > 0" />
  <EmptyState v-else :icon="calendarIcon" :title="t('dates.gone')">
    <AppButton @click="navigation.replace({ name: ROUTES.dates })">{{ t('dates.all.title') }}</AppButton>
  </EmptyState>
</template>
