<script setup lang="ts">
import { openQuestion } from '@/services/screen/questions';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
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
    <AppButton class="way-out" kind="plain" @click="openQuestion.answer(null)">
      {{ openQuestion.dismissLabel ?? t(openQuestion.choices.length > 0 ? 'common.cancel' : 'common.close') }}
    </AppButton>
  </AppDialog>
</template>

<style scoped>
/* With large text the question scrolls, and a risky answer must never be the only one in view. */
.way-out.button {
  position: sticky;
  bottom: 0;
  border-radius: 0;
  background: var(--sheet);
  box-shadow: 0 32px 0 32px var(--sheet);
}
</style>
