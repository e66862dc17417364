<script setup lang="ts">
import { vReveal } from '@/directives/reveal';
import { t } from '@/services/language/language';
import AppButton from './AppButton.vue';
import NoticeBox from './NoticeBox.vue';

defineProps<{ onRetry?: () => unknown }>();
</script>

<template>
  <NoticeBox v-reveal danger role="alert">
    <slot>{{ t('common.failed') }}</slot>
    <template v-if="onRetry" #actions>
      <AppButton kind="soft" @click="onRetry">{{ t('common.retry') }}</AppButton>
    </template>
  </NoticeBox>
</template>
