<script setup lang="ts">
import eraseIcon from '@icons/trash-outline.svg';
import { useFamily } from '@/services/family/family';
import { t } from '@/services/language/language';
import { ask } from '@/services/screen/questions';
import { useAttempt } from '@/views/forms/use-attempt';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import LinkRow from '@/views/shared/LinkRow.vue';

const { isBusy, failure, attempt } = useAttempt();

async function erase() {
  const isSure = await ask({
    title: t('lock.erase.title'),
    lines: [t('lock.erase.text'), t('lock.erase.hearingsStand')],
    choices: [{ value: 'erase', label: t('lock.erase.yes'), kind: 'danger' }],
  });
  if (!isSure) return;
  const [{ offerToRemoveCalendarEvents }, { erasePhone }] = await Promise.all([
    import('@/views/reminders/calendar-removal'),
    import('@/services/account/erase-phone'),
  ]);
  const { events } = useFamily();
  await erasePhone();
  await offerToRemoveCalendarEvents(events);
  // Starting over also empties what the app holds in memory.
  location.replace(location.pathname);
}
</script>

<template>
  <div>
    <LinkRow :icon="eraseIcon" :aria-busy="isBusy" @click="attempt(erase)">{{ t('lock.erase.action') }}</LinkRow>
    <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
  </div>
</template>
