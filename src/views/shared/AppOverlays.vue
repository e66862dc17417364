<script setup lang="ts">
import QuestionDialog from './QuestionDialog.vue';
import ToastMessage from './ToastMessage.vue';
</script>

<template>
  <QuestionDialog />
  <ToastMessage />
</template>
