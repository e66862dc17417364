<script setup lang="ts">
import { vReveal } from '@/directives/reveal';
import { t } from '@/services/language/language';
import OfficialSources from '@/views/court-checks/OfficialSources.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
</script>

<template>
  <NoticeBox v-reveal danger role="alert" :title="t('courtCheck.unencrypted.title')">{{
    t('courtCheck.unencrypted.text')
  }}</NoticeBox>
  <div class="sheet rows"><OfficialSources /></div>
</template>
