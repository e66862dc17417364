<script setup lang="ts">
import { openQuestion } from '@/services/app/questions';
import { t } from '@/services/language/language';
import AppButton from './AppButton.vue';
import AppDialog from './AppDialog.vue';
</script>

<template>
  <AppDialog
    v-if="openQuestion"
    :key="openQuestion.id"
    :title="openQuestion.title"
    @dismiss="openQuestion.answer(null)"
  >
    <p v-for="(line, index) in openQuestion.lines" :key="index">{{ line }}</p>
    <AppButton
      v-for="choice in openQuestion.choices"
      :key="choice.value"
      :kind="choice.kind"
      @click="openQuestion.answer(choice.value)"
    >
      {{ choice.label }}
    </AppButton>
    <AppButton kind="plain" @click="openQuestion.answer(null)">
      {{ openQuestion.dismissLabel ?? t(openQuestion.choices.length > 0 ? 'common.cancel' : 'common.close') }}
    </AppButton>
  </AppDialog>
</template>
