<script setup lang="ts">
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import { useNavigation } from '@/views/page/use-page';
import LinkRow from '@/views/shared/LinkRow.vue';
import { KIND_LOOKS } from './kind-looks';

/** Typed as a hearing, a check-in would seem to contradict the court, and could end with the real hearing muted. */
defineProps<{ caseId: string }>();

const navigation = useNavigation();
</script>

<template>
  <div class="sheet rows">
    <LinkRow
      :icon="KIND_LOOKS.checkIn.icon"
      :hint="t('dates.notAHearing.hint')"
      @click="navigation.replace({ name: ROUTES.addDate, query: { courtCase: caseId } })"
    >
      {{ t('dates.notAHearing.title') }}
    </LinkRow>
  </div>
</template>
