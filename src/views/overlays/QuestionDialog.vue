<script setup lang="ts">
import { defineCustomElement } from '@ionic/core/components/ion-alert.js';
import type { Question } from '@/interfaces/question';
import { t } from '@/services/language/language';
import { useDialog } from './use-overlay';

const { question } = defineProps<{ question: Question }>();
const emit = defineEmits<{ answer: [value: string | null] }>();

defineCustomElement();
const alert = document.createElement('ion-alert');
let answer: string | null = null;

alert.header = question.title;
alert.message = question.lines?.join('\n\n');
alert.htmlAttributes = { role: 'dialog' };
alert.buttons = [
  ...question.choices.map(({ value, label, kind = 'primary' }) => ({
    text: label,
    cssClass: `is-${kind}`,
    handler: () => void (answer = value),
  })),
  {
    text: question.dismissLabel ?? t(question.choices.length > 0 ? 'common.cancel' : 'common.close'),
    role: 'cancel',
  },
];
alert.addEventListener('didDismiss', () => emit('answer', answer));
useDialog(alert);
</script>

<template><slot /></template>
