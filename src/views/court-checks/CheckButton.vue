<script setup lang="ts">
import refreshIcon from '@icons/refresh.svg';
import { checking } from '@/services/court-checks/check-state';
import { requestCheck } from '@/services/court-checks/request-check';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';

defineProps<{ id: string }>();
</script>

<template>
  <AppButton :icon="refreshIcon" :busy="checking.has(id)" @click="requestCheck([id])">
    {{ t(checking.has(id) ? 'court.checking' : 'court.checkNow') }}
  </AppButton>
</template>
