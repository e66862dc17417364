<script setup lang="ts">
import refreshIcon from '@icons/refresh.svg';
import { useCheckState } from '@/services/court-checks/check-state';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import { checkOrExplain } from './check-or-explain';

defineProps<{ id: string }>();

const checkState = useCheckState();
</script>

<template>
  <AppButton :icon="refreshIcon" :busy="checkState.checking.has(id)" @click="checkOrExplain([id])">
    {{ t(checkState.checking.has(id) ? 'court.checking' : 'court.checkNow') }}
  </AppButton>
</template>
