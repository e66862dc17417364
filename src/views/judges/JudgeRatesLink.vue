<script setup lang="ts">
import chartIcon from '@icons/stats-chart-outline.svg';
import { computed } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { useJudgeNames } from '@/services/judges/judge-names';
import { matchJudge } from '@/services/judges/match-judge';
import { t } from '@/services/language/language';
import LinkRow from '@/views/shared/LinkRow.vue';

/** The name is matched on the phone. The server hears of this judge only if the person taps. */
const { judge } = defineProps<{ judge: string }>();

const judgeNames = useJudgeNames();
const match = computed(() => matchJudge(judge, judgeNames.list));

void judgeNames.load();
</script>

<template>
  <LinkRow
    v-if="match"
    :icon="chartIcon"
    :hint="match.name"
    :to="{ name: ROUTES.judgeRates, params: { code: match.code } }"
  >
    {{ t('judges.link') }}
  </LinkRow>
</template>
