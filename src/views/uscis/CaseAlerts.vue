<script setup lang="ts">
import type { UscisCase } from '@/interfaces/api/uscis';
import { t } from '@/services/language/language';
import { profile } from '@/services/session/session';
import { changeUscisCase } from '@/services/uscis/case-editing';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import SwitchRow from '@/views/shared/SwitchRow.vue';
import { useAttempt } from '@/views/shared/use-attempt';
import PushNotice from './PushNotice.vue';

defineProps<{ uscisCase: UscisCase }>();
const { failure, attempt } = useAttempt();
</script>

<template>
  <section class="sheet stack tight">
    <SwitchRow
      :model-value="uscisCase.alertsOn"
      :hint="profile?.uscisAlerts ? undefined : t('uscis.alerts.offInAccount')"
      @update:model-value="(alertsOn) => attempt(() => changeUscisCase(uscisCase.id, { alertsOn }))"
    >
      {{ t('uscis.alerts.forCase') }}
    </SwitchRow>
    <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
    <PushNotice v-if="uscisCase.alertsOn" />
  </section>
</template>
