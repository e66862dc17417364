<script setup lang="ts">
import offlineIcon from '@icons/cloud-offline.svg';
import { t } from '@/services/language/language';
import { useNetwork } from '@/services/platform/network';
import NoticeBox from './NoticeBox.vue';

const network = useNetwork();
</script>

<template>
  <NoticeBox v-if="!network.isOnline" role="status" :icon="offlineIcon"
    ><slot>{{ t('common.offline') }}</slot></NoticeBox
  >
</template>
