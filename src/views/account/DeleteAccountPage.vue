<script setup lang="ts">
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import AppPage from '@/views/shared/AppPage.vue';
</script>

<template>
  <AppPage :title="t('account.deletion.title')" :back="{ name: ROUTES.account }" />
</template>
