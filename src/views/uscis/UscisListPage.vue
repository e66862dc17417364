<script setup lang="ts">
import addIcon from '@icons/add.svg';
import documentIcon from '@icons/document-text-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { useFeatures } from '@/services/api/features';
import { t } from '@/services/language/language';
import { useNetwork } from '@/services/platform/network';
import { useSession } from '@/services/session/session';
import { useUscisCases } from '@/services/uscis/cases';
import SignInInvitation from '@/views/account/SignInInvitation.vue';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import GrowingList from '@/views/shared/GrowingList.vue';
import IconButton from '@/views/shared/IconButton.vue';
import LoadingState from '@/views/shared/LoadingState.vue';
import { onShown } from '@/views/page/use-page';
import OfficialUscis from './OfficialUscis.vue';
import PushNotice from './PushNotice.vue';
import ServerNotices from './ServerNotices.vue';
import UscisCard from './UscisCard.vue';

const features = useFeatures();
const network = useNetwork();
const session = useSession();
const uscis = useUscisCases();

const ADD = { name: ROUTES.addUscisCase };
const CARDS_ON_SCREEN = 2;
const CARDS_OF_A_FAMILY = 9;

async function refresh() {
  if (session.userId) await Promise.all([uscis.refresh(), features.load()]);
}

onShown(refresh);
</script>

<template>
  <AppPage :title="t('uscis.title')" :refresh="refresh">
    <template #actions>
      <IconButton v-if="uscis.cases.length > 0" :icon="addIcon" :label="t('uscis.add')" :to="ADD" />
    </template>
    <SignInInvitation v-if="!session.userId" />
    <template v-else>
      <ServerNotices :failure="uscis.failure" :shown="uscis.cases" :retry="refresh" />
      <template v-if="uscis.cases.length > 0">
        <GrowingList
          v-slot="{ shown }"
          class="stack loose"
          :items="uscis.cases"
          :step="CARDS_ON_SCREEN"
          :at-least="CARDS_OF_A_FAMILY"
          ><UscisCard v-for="uscisCase in shown" :key="uscisCase.id" :uscis-case="uscisCase"
        /></GrowingList>
        <PushNotice />
        <AppButton kind="soft" :icon="addIcon" :to="ADD">{{ t('common.addAnother') }}</AppButton>
      </template>
      <EmptyState
        v-else-if="uscis.isListKnown"
        :icon="documentIcon"
        :title="t('uscis.empty.title')"
        :text="t('uscis.empty.text')"
      >
        <AppButton :icon="addIcon" :to="ADD">{{ t('uscis.add') }}</AppButton>
      </EmptyState>
      <LoadingState v-else-if="network.isOnline && !uscis.failure" />
    </template>
    <OfficialUscis v-if="!session.userId || !features.available.liveStatus" class="sheet" />
  </AppPage>
</template>
