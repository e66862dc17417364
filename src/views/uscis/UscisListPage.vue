<script setup lang="ts">
import addIcon from '@icons/add.svg';
import documentIcon from '@icons/document-text-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { features, loadFeatures } from '@/services/api/features';
import { isOnline } from '@/services/platform/network';
import { t } from '@/services/language/language';
import { userId } from '@/services/session/session';
import { isListKnown, listFailure, refreshUscisCases, uscisCases } from '@/services/uscis/cases';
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

const ADD = { name: ROUTES.addUscisCase };
const CARDS_ON_SCREEN = 3;

async function refresh() {
  if (userId.value) await Promise.all([refreshUscisCases(), loadFeatures()]);
}

onShown(refresh);
</script>

<template>
  <AppPage :title="t('uscis.title')" :refresh="refresh">
    <template #actions>
      <IconButton v-if="uscisCases.length > 0" :icon="addIcon" :label="t('uscis.add')" :to="ADD" />
    </template>
    <SignInInvitation v-if="!userId" />
    <template v-else>
      <ServerNotices :failure="listFailure" :has-saved-copy="uscisCases.length > 0" :retry="refresh" />
      <template v-if="uscisCases.length > 0">
        <GrowingList v-slot="{ shown }" class="stack loose" :items="uscisCases" :step="CARDS_ON_SCREEN"
          ><UscisCard v-for="uscisCase in shown" :key="uscisCase.id" :uscis-case="uscisCase"
        /></GrowingList>
        <PushNotice />
        <AppButton kind="soft" :icon="addIcon" :to="ADD">{{ t('common.addAnother') }}</AppButton>
      </template>
      <EmptyState
        v-else-if="isListKnown"
        :icon="documentIcon"
        :title="t('uscis.empty.title')"
        :text="t('uscis.empty.text')"
      >
        <AppButton :icon="addIcon" :to="ADD">{{ t('uscis.add') }}</AppButton>
      </EmptyState>
      <LoadingState v-else-if="isOnline && !listFailure" />
    </template>
    <OfficialUscis v-if="!userId || !features.liveStatus" class="sheet" />
  </AppPage>
</template>
