<script setup lang="ts">
import '@/views/page/later-elements';
import '@/views/theme/overlays.css';
import { openQuestion } from '@/services/screen/questions';
import { toast } from '@/services/screen/toast';
import UscisBanner from '@/views/uscis/UscisBanner.vue';
import QuestionDialog from './QuestionDialog.vue';
import ToastMessage from './ToastMessage.vue';
</script>

<template>
  <UscisBanner />
  <QuestionDialog v-if="openQuestion" :key="openQuestion.id" :question="openQuestion" @answer="openQuestion.answer" />
  <ToastMessage v-if="toast" :key="toast" :message="toast" />
</template>
