<script setup lang="ts">
import UscisBanner from '@/views/uscis/UscisBanner.vue';
import QuestionDialog from './QuestionDialog.vue';
import ToastMessage from './ToastMessage.vue';
</script>

<template>
  <UscisBanner />
  <QuestionDialog />
  <ToastMessage />
</template>
