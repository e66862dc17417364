<script setup lang="ts">
import alertIcon from '@icons/alert-circle.svg';
import { t } from '@/services/language/language';
import AppIcon from './AppIcon.vue';
</script>

<template>
  <span class="badge danger"><AppIcon :icon="alertIcon" />{{ t('common.changed') }}</span>
</template>
