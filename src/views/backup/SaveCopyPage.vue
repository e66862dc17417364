<script setup lang="ts">
import copyIcon from '@icons/archive-outline.svg';
import doneIcon from '@icons/checkmark-circle.svg';
import { computed, reactive, ref } from 'vue';
import { vFocusFirstError, vReveal } from '@/directives/reveal';
import { ROUTES } from '@/interfaces/routes';
import { saveCopy } from '@/services/backup/backup';
import { choicesIn } from '@/services/backup/choose-data';
import { makePassphrase } from '@/services/backup/passphrase';
import { useFamily } from '@/services/family/family';
import { language, t } from '@/services/language/language';
import CheckField from '@/views/forms/CheckField.vue';
import { useSaving } from '@/views/forms/use-saving';
import StorageFailure from '@/views/court/StorageFailure.vue';
import AppPage from '@/views/page/AppPage.vue';
import { useNavigation } from '@/views/page/use-page';
import AppButton from '@/views/shared/AppButton.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import GrowingList from '@/views/shared/GrowingList.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import PassphraseWords from './PassphraseWords.vue';
import WorkProgress from './WorkProgress.vue';

const BACK = { name: ROUTES.account };
const CHOICES_ON_SCREEN = 12;

const family = useFamily();
const navigation = useNavigation();
const { isBusy, failure, attempt } = useSaving();

const words = makePassphrase(language.value);
const choices = computed(() => choicesIn(family));
const leftOut = reactive(new Set<string>());
const chosen = computed(() => choices.value.filter((id) => !leftOut.has(id)));
const isWritten = ref(false);
const wasSubmitted = ref(false);
const done = ref<'handedOver' | 'downloaded'>();

const nameOf = (id: string) => family.findCase(id)?.label ?? t('backup.save.otherDates');
const chooseNone = () => choices.value.forEach((id) => leftOut.add(id));

async function save() {
  wasSubmitted.value = true;
  if (!isWritten.value || chosen.value.length === 0) return;
  await attempt(async () => {
    const result = await saveCopy(chosen.value, words.join(' '));
    if (result === 'handedOver' || result === 'downloaded') done.value = result;
  });
}
</script>

<template>
  <AppPage :title="t('backup.save.title')" :back="BACK">
    <StorageFailure v-if="family.storage !== 'ready'" />
    <EmptyState v-else-if="choices.length === 0" :icon="copyIcon" :title="t('backup.save.nothing')" />

    <section v-else-if="done" v-reveal="true" class="sheet stack">
      <NoticeBox role="status" :icon="doneIcon" :title="t('backup.save.done')">{{
        t(`backup.save.${done}`)
      }}</NoticeBox>
      <PassphraseWords :words="words" />
      <p>{{ t('backup.save.forRelative') }}</p>
      <AppButton @click="navigation.back(BACK)">{{ t('backup.save.finish') }}</AppButton>
    </section>

    <form v-else v-focus-first-error class="stack loose" novalidate @submit.prevent="save">
      <p>{{ t('backup.save.intro') }}</p>
      <section v-if="choices.length > 1" class="sheet stack tight">
        <h2>{{ t('backup.save.which') }}</h2>
        <AppButton v-if="chosen.length > CHOICES_ON_SCREEN" kind="soft" @click="chooseNone">
          {{ t('backup.save.chooseNone') }}
        </AppButton>
        <GrowingList v-slot="{ shown }" :items="choices" :step="CHOICES_ON_SCREEN" :at-least="choices.length">
          <CheckField
            v-for="(id, index) in shown"
            :key="id"
            :model-value="!leftOut.has(id)"
            :error="index === 0 && wasSubmitted && chosen.length === 0 ? t('backup.save.noneChosen') : undefined"
            @update:model-value="$event ? leftOut.delete(id) : leftOut.add(id)"
          >
            {{ nameOf(id) }}
          </CheckField>
        </GrowingList>
      </section>
      <section class="sheet stack">
        <h2>{{ t('backup.save.words') }}</h2>
        <PassphraseWords :words="words" />
        <p>{{ t('backup.save.noRecovery') }}</p>
        <CheckField v-model="isWritten" :error="wasSubmitted && !isWritten ? t('backup.save.notWritten') : undefined">
          {{ t('backup.save.written') }}
        </CheckField>
        <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
        <WorkProgress v-if="isBusy" :text="t('backup.save.working')" />
        <AppButton type="submit" :busy="isBusy">{{ t('backup.save.action') }}</AppButton>
      </section>
    </form>
  </AppPage>
</template>
