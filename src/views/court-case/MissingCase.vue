<script setup lang="ts">
import calendarIcon from '@icons/calendar-clear-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { caseStorage } from '@/services/court-cases/cases';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import { useNavigation } from '@/views/page/use-page';
import StorageFailure from '@/views/court/StorageFailure.vue';

const navigation = useNavigation();
</script>

<template>
  <StorageFailure v-if="caseStorage === 'failed'" />
  <EmptyState v-else :icon="calendarIcon" :title="t('courtCase.gone')">
    <AppButton @click="navigation.home({ name: ROUTES.court })">{{ t('courtCase.toList') }}</AppButton>
  </EmptyState>
</template>
