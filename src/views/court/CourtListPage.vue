<script setup lang="ts">
import { t } from '@/services/language/language';
import AppPage from '@/views/shared/AppPage.vue';
import OfflineNotice from '@/views/shared/OfflineNotice.vue';
</script>

<template>
  <AppPage :title="t('common.tabs.court')"><OfflineNotice /></AppPage>
</template>
