<script setup lang="ts">
import copyIcon from '@icons/archive-outline.svg';
import restoreIcon from '@icons/arrow-undo-outline.svg';
import { computed } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { calendarDay, dayIn } from '@/pipes/dates';
import { useLastCopy } from '@/services/backup/last-copy';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import { onShown } from '@/views/page/use-page';
import LinkRow from '@/views/shared/LinkRow.vue';

const clock = useClock();
const lastCopy = useLastCopy();

const hint = computed(() => {
  const last = lastCopy.note?.last;
  if (!last) return lastCopy.note && t('backup.last.never');
  const day = calendarDay(dayIn(clock.zone, Date.parse(last.madeAt)), locale.value);
  return t(lastCopy.isBehind ? 'backup.last.behind' : 'backup.last.current', { day });
});

onShown(lastCopy.load);
</script>

<template>
  <div class="sheet rows">
    <LinkRow :icon="copyIcon" :to="{ name: ROUTES.saveCopy }" :hint="hint">{{ t('backup.save.title') }}</LinkRow>
    <LinkRow :icon="restoreIcon" :to="{ name: ROUTES.restore }">{{ t('backup.restore.title') }}</LinkRow>
  </div>
</template>
