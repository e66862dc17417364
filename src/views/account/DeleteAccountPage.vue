<script setup lang="ts">
import { computed, watch } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { placeText } from '@/pipes/court-place';
import { hearingWhen } from '@/pipes/court-time';
import { comingHearings } from '@/services/court-cases/coming-hearings';
import { useFamily } from '@/services/family/family';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { useSession } from '@/services/session/session';
import { confirmErasing, deleteAccount } from '@/views/account/leaving';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import GrowingList from '@/views/shared/GrowingList.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import { useAttempt } from '@/views/forms/use-attempt';
import { useNavigation } from '@/views/page/use-page';
import SignInInvitation from './SignInInvitation.vue';
import StoreBillingNotice from './StoreBillingNotice.vue';

const clock = useClock();
const family = useFamily();
const session = useSession();

const BACK = { name: ROUTES.account };
const HEARINGS_ON_SCREEN = 5;
const navigation = useNavigation();
const { isBusy, failure, attempt } = useAttempt();

const hearings = computed(() =>
  family.cases.flatMap((courtCase) =>
    comingHearings(courtCase, clock.now).map((hearing) => ({ label: courtCase.label, hearing })),
  ),
);

watch(
  () => session.state,
  (state) => {
    failure.value = '';
    if (state === 'signedOut') navigation.back(BACK);
  },
);

async function confirm() {
  if (await confirmErasing()) await attempt(deleteAccount);
}
</script>

<template>
  <AppPage :title="t('account.deletion.title')" :back="BACK">
    <section v-if="hearings.length > 0" class="sheet stack">
      <h2>{{ t('account.deletion.hearings') }}</h2>
      <NoticeBox danger>{{ t('account.deletion.stillAttend') }}</NoticeBox>
      <GrowingList v-slot="{ shown }" :items="hearings" :step="HEARINGS_ON_SCREEN"
        ><ul class="plain-list stack">
          <li v-for="({ label, hearing }, index) in shown" :key="index">
            <h3>{{ label }}</h3>
            <p>{{ hearingWhen(hearing, locale, t) }}</p>
            <p v-if="hearing.address" class="soft">{{ placeText(hearing.address) }}</p>
          </li>
        </ul></GrowingList
      >
    </section>
    <section class="sheet stack">
      <h2>{{ t('account.deletion.what') }}</h2>
      <p>{{ t('account.deletion.server') }}</p>
      <p>{{ t('account.deletion.phone') }}</p>
      <p class="strong">{{ t('account.deletion.government') }}</p>
    </section>
    <template v-if="session.userId">
      <StoreBillingNotice />
      <FailureNotice v-if="failure">{{ failure }} {{ t('account.deletion.nothingErased') }}</FailureNotice>
      <AppButton kind="danger" :busy="isBusy" @click="confirm">{{ t('account.deletion.action') }}</AppButton>
    </template>
    <SignInInvitation v-else-if="session.state === 'lost'" />
  </AppPage>
</template>
