<script setup lang="ts">
import offlineIcon from '@icons/cloud-offline.svg';
import { isOnline } from '@/services/platform/network';
import { t } from '@/services/language/language';
import NoticeBox from './NoticeBox.vue';
</script>

<template>
  <NoticeBox v-if="!isOnline" role="status" :icon="offlineIcon"
    ><slot>{{ t('common.offline') }}</slot></NoticeBox
  >
</template>
