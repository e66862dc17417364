<script setup lang="ts">
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';

defineProps<{ id: string }>();
</script>

<template>
  <AppButton kind="soft" :to="{ name: ROUTES.selfCheck, params: { id } }">{{ t('court.selfCheck.button') }}</AppButton>
</template>
