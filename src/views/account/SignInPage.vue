<script setup lang="ts">
import { useIonRouter } from '@ionic/vue';
import { defineAsyncComponent, ref, watch } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import type { AwaitedCode } from '@/services/account/sign-in';
import { t } from '@/services/language/language';
import { useSession } from '@/services/session/session';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import LegalLinks from '@/views/shared/LegalLinks.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import { useNavigation } from '@/views/page/use-page';
import SignInCodeForm from './SignInCodeForm.vue';
import SignInEmailForm from './SignInEmailForm.vue';

const { next } = defineProps<{
  /** Where to go on to. Without it, the person goes back to the screen that they came from. */
  next?: string;
}>();

const session = useSession();

const DemoCodeHint = import.meta.env.MODE === 'demo' && defineAsyncComponent(() => import('./DemoCodeHint.vue'));
const HOME = { name: ROUTES.court };

const navigation = useNavigation();
const hasScreenBehind = useIonRouter().canGoBack();
const wasLost = ref(session.lostEmail !== null);
const email = ref(session.lostEmail ?? '');
const awaitsCode = ref(false);
const awaited = ref<AwaitedCode>();

function awaitCode(code?: AwaitedCode) {
  awaited.value = code;
  awaitsCode.value = true;
}

// The phone can hear of the deletion while this screen shows that account's address.
watch(
  () => session.state === 'deleted',
  (isDeleted) => {
    if (!isDeleted) return;
    email.value = '';
    wasLost.value = awaitsCode.value = false;
  },
);

const leave = () => (hasScreenBehind ? navigation.back(HOME) : navigation.home(HOME));
const goOn = () => (next ? navigation.replace(next) : leave());
</script>

<template>
  <AppPage :title="t('account.signIn.title')" :back="hasScreenBehind ? HOME : undefined">
    <SignInCodeForm
      v-if="awaitsCode"
      v-model:awaited="awaited"
      :email="email"
      @signed-in="goOn"
      @change-email="awaitsCode = false"
    >
      <component :is="DemoCodeHint" v-if="DemoCodeHint" />
    </SignInCodeForm>
    <template v-else>
      <NoticeBox v-if="wasLost" :title="t('account.lost.title')">{{ t('account.lost.text') }}</NoticeBox>
      <p v-else>{{ t('account.signIn.why') }}</p>
      <SignInEmailForm v-model="email" @done="awaitCode" />
    </template>
    <div class="stack">
      <AppButton kind="soft" @click="leave">{{ t('account.signIn.without') }}</AppButton>
      <p class="soft">{{ t('account.signIn.withoutHint') }}</p>
    </div>
    <LegalLinks />
  </AppPage>
</template>
