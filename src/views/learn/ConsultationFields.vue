<script setup lang="ts">
import { computed } from 'vue';
import { CASE_TYPES, type ConsultationDraft } from '@/interfaces/consultation';
import { LANGUAGES } from '@/interfaces/language';
import { t } from '@/services/language/language';
import ChoiceField from '@/views/forms/ChoiceField.vue';
import SelectField from '@/views/forms/SelectField.vue';
import TextField from '@/views/forms/TextField.vue';

defineProps<{ errors: Partial<Record<keyof ConsultationDraft, string>>; disabled: boolean }>();
const draft = defineModel<ConsultationDraft>({ required: true });

const languages = computed(() => LANGUAGES.map((value) => ({ value, label: t(`consultation.languages.${value}`) })));
const caseTypes = computed(() => CASE_TYPES.map((value) => ({ value, label: t(`consultation.caseTypes.${value}`) })));
</script>

<template>
  <fieldset class="sheet stack loose" role="none" :disabled="disabled">
    <TextField
      v-model="draft.name"
      :label="t('consultation.name')"
      :error="errors.name"
      autocomplete="name"
      autocapitalize="words"
    />
    <TextField
      v-model="draft.phone"
      :label="t('consultation.phone')"
      :hint="t('consultation.phoneHint')"
      :error="errors.phone"
      type="tel"
      autocomplete="tel"
    />
    <TextField
      v-model="draft.email"
      :label="t('consultation.email')"
      :error="errors.email"
      inputmode="email"
      autocomplete="email"
      autocapitalize="none"
      spellcheck="false"
    />
    <ChoiceField v-model="draft.language" :label="t('consultation.language')" :options="languages" />
  </fieldset>
  <fieldset class="sheet stack loose" role="none" :disabled="disabled">
    <SelectField v-model="draft.caseType" :label="t('consultation.caseType')" :options="caseTypes" />
    <TextField
      v-model="draft.message"
      multiline
      :label="t('consultation.message')"
      :hint="t('consultation.messageHint')"
      :error="errors.message"
    />
  </fieldset>
</template>

<style scoped>
fieldset {
  min-width: 0;
  margin: 0;
  border: 0;
}
</style>
