<script setup lang="ts">
import '@/views/page/later-elements';
import '@/views/theme/overlays.css';
import { defineAsyncComponent } from 'vue';
import { useQuestions } from '@/services/screen/questions';
import { useToast } from '@/services/screen/toast';
import { askAboutDeletedAccount } from '@/views/account/deleted-account';
import { showDemoPrompts } from './demo-prompts';
import QuestionDialog from './QuestionDialog.vue';
import ToastMessage from './ToastMessage.vue';

const DemoCourtSheet =
  import.meta.env.MODE === 'demo' && defineAsyncComponent(() => import('@/views/court-checks/DemoCourtSheet.vue'));

const questions = useQuestions();
const toast = useToast();

askAboutDeletedAccount();
showDemoPrompts();
</script>

<template>
  <component :is="DemoCourtSheet" v-if="DemoCourtSheet" />
  <QuestionDialog
    v-if="questions.open"
    :key="questions.open.id"
    :question="questions.open"
    @answer="questions.open.answer"
  />
  <ToastMessage v-if="toast.text" :key="toast.text" :message="toast.text" />
</template>
