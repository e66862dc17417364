<script setup lang="ts">
import type { CourtCase } from '@/interfaces/court-case';
import { answerNationalityOffer } from '@/services/court-checks/own-word';
import { nationalityName } from '@/services/court-site/nationalities';
import { language, t } from '@/services/language/language';
import { useSaving } from '@/views/forms/use-saving';
import AppButton from '@/views/shared/AppButton.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const { courtCase } = defineProps<{ courtCase: CourtCase; offered: string }>();

const { failure, attempt } = useSaving();
const answer = (isAccepted: boolean) => attempt(() => answerNationalityOffer(courtCase.id, isAccepted));
const named = (code: string) => nationalityName(code, language.value);
</script>

<template>
  <NoticeBox :title="t('court.nationality.title', { country: named(offered) })">
    {{ t('court.nationality.text', { saved: named(courtCase.nationality) }) }}
    <template #actions>
      <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
      <AppButton kind="soft" @click="answer(true)">{{
        t('court.nationality.yes', { country: named(offered) })
      }}</AppButton>
      <AppButton kind="plain" @click="answer(false)">{{ t('court.nationality.no') }}</AppButton>
    </template>
  </NoticeBox>
</template>
