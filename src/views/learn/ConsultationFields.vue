<script setup lang="ts">
import downIcon from '@icons/chevron-down.svg';
import { computed } from 'vue';
import { CASE_TYPES, type ConsultationDraft } from '@/interfaces/consultation';
import { LANGUAGES } from '@/interfaces/language';
import { t } from '@/services/language/language';
import AppIcon from '@/views/shared/AppIcon.vue';
import ChoiceField from '@/views/shared/ChoiceField.vue';
import FormField from '@/views/shared/FormField.vue';
import TextField from '@/views/shared/TextField.vue';

defineProps<{ errors: Partial<Record<keyof ConsultationDraft, string>> }>();
const draft = defineModel<ConsultationDraft>({ required: true });

const languages = computed(() => LANGUAGES.map((value) => ({ value, label: t(`consultation.languages.${value}`) })));
</script>

<template>
  <div class="sheet stack loose">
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
  </div>
  <div class="sheet stack loose">
    <FormField v-slot="{ control }" :label="t('consultation.caseType')">
      <div class="select">
        <select v-model="draft.caseType" class="control" v-bind="control">
          <option v-for="type in CASE_TYPES" :key="type" :value="type">
            {{ t(`consultation.caseTypes.${type}`) }}
          </option></select
        ><AppIcon class="soft arrow" :icon="downIcon" />
      </div>
    </FormField>
    <TextField
      v-model="draft.message"
      multiline
      :label="t('consultation.message')"
      :hint="t('consultation.messageHint')"
      :error="errors.message"
    />
  </div>
</template>

<style scoped>
.select {
  position: relative;
}
select {
  padding-inline-end: 44px;
  appearance: none;
  text-overflow: ellipsis;
}
.arrow {
  position: absolute;
  inset: 0 14px 0 auto;
  margin-block: auto;
  pointer-events: none;
}
</style>
