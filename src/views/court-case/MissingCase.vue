<script setup lang="ts">
import calendarIcon from '@icons/calendar-clear-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import { useNavigation } from '@/views/page/use-page';
import DamagedRecords from '@/views/court/DamagedRecords.vue';
import StorageFailure from '@/views/court/StorageFailure.vue';

const family = useFamily();

const navigation = useNavigation();
</script>

<template>
  <StorageFailure v-if="family.storage !== 'ready'" />
  <DamagedRecords v-else-if="family.damaged.length > 0" />
  <EmptyState v-else :icon="calendarIcon" :title="t('courtCase.gone')">
    <AppButton @click="navigation.home({ name: ROUTES.court })">{{ t('courtCase.toList') }}</AppButton>
  </EmptyState>
</template>
