<script setup lang="ts">
import signOutIcon from '@icons/log-out-outline.svg';
import deleteIcon from '@icons/trash-outline.svg';
import { LANGUAGE_NAMES, LANGUAGES } from '@/interfaces/language';
import { ROUTES } from '@/interfaces/routes';
import { changeProfile } from '@/services/account/profile';
import { offerToSignOut } from '@/services/account/sign-out';
import { loadFeatures } from '@/services/api/features';
import { chooseLanguage, language, t } from '@/services/language/language';
import { profile } from '@/services/session/session';
import ReminderDefaults from '@/views/reminders/ReminderDefaults.vue';
import AppPage from '@/views/page/AppPage.vue';
import ChoiceField from '@/views/forms/ChoiceField.vue';
import LegalLinks from '@/views/shared/LegalLinks.vue';
import LinkRow from '@/views/shared/LinkRow.vue';
import { onShown } from '@/views/page/use-page';
import AlertSwitch from '@/views/uscis/AlertSwitch.vue';
import SignInInvitation from './SignInInvitation.vue';
import SubscriptionRow from './SubscriptionRow.vue';

const languages = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], lang: value }));

onShown(() => profile.value && loadFeatures());
</script>

<template>
  <AppPage :title="t('common.tabs.account')">
    <p v-if="profile" class="stack tight">
      <span class="soft">{{ t('account.signedInAs') }}</span>
      <strong>{{ profile.email }}</strong>
    </p>
    <section class="sheet">
      <ChoiceField
        :model-value="language"
        :label="t('account.language')"
        :options="languages"
        @update:model-value="chooseLanguage"
      />
    </section>
    <AlertSwitch
      v-if="profile"
      :is-on="profile.uscisAlerts"
      :hint="t('account.alertsHint')"
      :save="(uscisAlerts) => changeProfile({ uscisAlerts })"
      >{{ t('account.alerts') }}</AlertSwitch
    >
    <SignInInvitation v-else />
    <ReminderDefaults />
    <SubscriptionRow />
    <div v-if="profile" class="sheet rows">
      <LinkRow :icon="signOutIcon" @click="offerToSignOut">{{ t('account.signOut.action') }}</LinkRow>
      <LinkRow :icon="deleteIcon" :to="{ name: ROUTES.deleteAccount }">{{ t('account.deletion.title') }}</LinkRow>
    </div>
    <p class="soft">{{ t('common.notGovernment') }}</p>
    <LegalLinks />
  </AppPage>
</template>
