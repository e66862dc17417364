<script setup lang="ts">
import { changeProfile } from '@/services/account/profile';
import { t } from '@/services/language/language';
import { profile } from '@/services/session/session';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import SwitchRow from '@/views/shared/SwitchRow.vue';
import { useAttempt } from '@/views/shared/use-attempt';
import PushNotice from '@/views/uscis/PushNotice.vue';

const { failure, attempt } = useAttempt();
</script>

<template>
  <section v-if="profile" class="sheet stack tight">
    <SwitchRow
      :model-value="profile.uscisAlerts"
      :hint="t('account.alertsHint')"
      @update:model-value="(uscisAlerts) => attempt(() => changeProfile({ uscisAlerts }))"
    >
      {{ t('account.alerts') }}
    </SwitchRow>
    <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
    <PushNotice />
  </section>
</template>
