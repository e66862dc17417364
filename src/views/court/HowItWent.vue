<script setup lang="ts">
import { HEARING_RESULTS, type Hearing, type HearingResult } from '@/interfaces/hearing';
import { ROUTES } from '@/interfaces/routes';
import { useCaseList } from '@/services/court-cases/case-list';
import { sayHowItWent } from '@/services/court-cases/hearing-choices';
import { t } from '@/services/language/language';
import { showToast } from '@/services/screen/toast';
import { useSaving } from '@/views/forms/use-saving';
import { useNavigation } from '@/views/page/use-page';
import AppButton from '@/views/shared/AppButton.vue';
import { filingForm, guide } from './links';

const { id, hearing } = defineProps<{ id: string; hearing: Hearing }>();

const caseList = useCaseList();
const navigation = useNavigation();
const { isBusy, failure, attempt: save } = useSaving();

const nextScreen = (went: HearingResult) =>
  ({
    newDate: { name: ROUTES.noticeHearing, params: { id } },
    filing: filingForm(id),
    decision: guide('appeals'),
    missed: guide('missed-hearing'),
  })[went];

// A family that went together is asked once. A full phone does not keep anyone from the guide.
async function answer(went: HearingResult) {
  if (isBusy.value) return;
  const ids = [id, ...caseList.relativesOf(id).together.map((relative) => relative.id)];
  await save(() => sayHowItWent(ids, hearing, went));
  if (failure.value) showToast(failure.value);
  navigation.push(nextScreen(went));
}
</script>

<template>
  <div class="stack question" role="group" :aria-label="t('court.went.title')">
    <h3>{{ t('court.went.title') }}</h3>
    <AppButton v-for="went in HEARING_RESULTS" :key="went" kind="soft" @click="answer(went)">
      {{ t(`court.went.${went}`) }}
    </AppButton>
  </div>
</template>

<style scoped>
.question {
  gap: 8px;
}
</style>
