<script setup lang="ts">
import { computed, reactive } from 'vue';
import { vFocusFirstError } from '@/directives/reveal';
import { agree, editableNotice, isOver } from '@/services/court-cases/coming-hearings';
import { isOddTime, noticeProblems, type NoticeForm } from '@/services/court-cases/court-forms';
import { removeNoticeHearing, saveNoticeHearing } from '@/services/court-cases/hearing-choices';
import { useFamily } from '@/services/family/family';
import { courtToday } from '@/services/family/hearing-phase';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { usePrivateNumbers } from '@/services/platform/private-numbers';
import { useReminders } from '@/services/reminders/reminders';
import { ask } from '@/services/screen/questions';
import type { SavedHearing } from '@/interfaces/hearing';
import { ROUTES } from '@/interfaces/routes';
import { capitalized, clockTime, hearingDay } from '@/pipes/court-time';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import ChoiceField from '@/views/forms/ChoiceField.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import TextField from '@/views/forms/TextField.vue';
import { useNavigation } from '@/views/page/use-page';
import { useProblems } from '@/views/forms/use-problems';
import { useSaving } from '@/views/forms/use-saving';
import { mayStopReminding } from '@/views/court-case/may-stop-reminding';
import MissingCase from '@/views/court-case/MissingCase.vue';
import { useAddressZone } from './use-address-zone';
import NotAHearingLink from '@/views/dates/NotAHearingLink.vue';
import ZoneField from './ZoneField.vue';

const { id } = defineProps<{ id: string }>();

const clock = useClock();
const family = useFamily();
const privateNumbers = usePrivateNumbers();
const reminders = useReminders();

const detail = { name: ROUTES.courtCase, params: { id } };
const navigation = useNavigation();
const { isBusy, failure, attempt: save } = useSaving();

const courtCase = family.findCase(id);
const typed = courtCase?.hearings.find(({ source }) => source === 'notice');
// The next notice is likely from the same court, but must not inherit the last one's hour.
const coming = courtCase && editableNotice(courtCase, clock.now);
const initial: NoticeForm = {
  day: coming?.day ?? '',
  time: coming?.time ?? '',
  zone: typed?.zone ?? '',
  medium: typed?.medium ?? 'inPerson',
  address: typed?.address ?? '',
  judge: typed?.judge ?? '',
  phone: typed?.phone ?? '',
};
const form = reactive({ ...initial });
const zone = useAddressZone(form);
const { problems, errorOf, validate } = useProblems(
  () => noticeProblems(form, courtToday(form.zone || null, clock.now), privateNumbers.aNumbers),
  (problem) => t(`courtCase.problem.${problem}`),
);
const mediums = computed(() =>
  (['inPerson', 'online'] as const).map((value) => ({ value, label: t(`court.medium.${value}`) })),
);

const isTimeMeant = () =>
  ask({
    title: t('courtCase.notice.oddTime.title', { time: clockTime(form.time, locale.value) }),
    lines: [t('courtCase.notice.oddTime.text')],
    choices: [{ value: 'meant', label: t('courtCase.notice.oddTime.yes'), kind: 'soft' }],
    dismissLabel: t('courtCase.notice.oddTime.no'),
  });

async function submit() {
  if (!validate() || (isOddTime(form.time) && !(await isTimeMeant()))) return;
  await save(async () => {
    await saveNoticeHearing(id, form);
    navigation.back(detail);
    void reminders.askOnce();
  });
}

async function mayRemove(hearing: SavedHearing) {
  if (isOver(hearing, clock.now)) return true;
  const isCourtsToo = family.findCase(id)?.hearings.some((other) => other.source !== 'notice' && agree(other, hearing));
  if (!isCourtsToo) return mayStopReminding([hearing]);
  return ask({
    title: t('courtCase.notice.alsoListed.title'),
    lines: [t('courtCase.notice.alsoListed.text')],
    choices: [{ value: 'remove', label: t('courtCase.notice.alsoListed.yes'), kind: 'soft' }],
  });
}

async function remove(hearing: SavedHearing) {
  if (!(await mayRemove(hearing))) return;
  await save(async () => {
    await removeNoticeHearing(id);
    navigation.back(detail);
  });
}
</script>

<template>
  <AppPage
    :title="t('courtCase.notice.title')"
    :back="detail"
    :unsaved="JSON.stringify(form) !== JSON.stringify(initial)"
  >
    <NotAHearingLink v-if="family.findCase(id)" :case-id="id" />
    <form v-if="family.findCase(id)" v-focus-first-error class="sheet stack loose" novalidate @submit.prevent="submit">
      <h2>{{ courtCase?.label }}</h2>
      <p>{{ t('courtCase.notice.intro') }}</p>
      <div class="stack tight">
        <TextField
          v-model="form.day"
          type="date"
          max="9999-12-31"
          :label="t('courtCase.notice.day')"
          :error="errorOf('day')"
        />
        <!-- In words, since phones differ on whether the day or the month comes first. -->
        <p v-if="form.day && problems.day !== 'farDay'" class="strong" role="status">
          {{ capitalized(hearingDay(form.day, locale)) }}
        </p>
      </div>
      <TextField v-model="form.time" type="time" :label="t('courtCase.notice.time')" />
      <ChoiceField v-model="form.medium" :label="t('courtCase.notice.medium')" :options="mediums" />
      <TextField
        v-model="form.address"
        multiline
        rows="2"
        autocomplete="off"
        :label="t('courtCase.notice.address')"
        :hint="t('courtCase.notice.addressHint')"
        :error="errorOf('address')"
      />
      <ZoneField v-model="zone" />
      <TextField
        v-model="form.judge"
        autocomplete="off"
        autocapitalize="words"
        :label="t('courtCase.notice.judge')"
        :error="errorOf('judge')"
      />
      <TextField
        v-model="form.phone"
        type="tel"
        autocomplete="off"
        :label="t('courtCase.notice.phone')"
        :error="errorOf('phone')"
      />
      <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
      <AppButton type="submit" :busy="isBusy">{{ t('common.save') }}</AppButton>
      <AppButton v-if="typed" kind="danger" @click="remove(typed)">{{ t('courtCase.choice.discard') }}</AppButton>
    </form>
    <MissingCase v-else />
  </AppPage>
</template>
