<script setup lang="ts">
import chartIcon from '@icons/stats-chart-outline.svg';
import { computed, ref } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { useJudgeNames } from '@/services/judges/judge-names';
import { matchJudge } from '@/services/judges/match-judge';
import { t } from '@/services/language/language';
import { afterPaint } from '@/services/platform/clock';
import { useNavigation } from '@/views/page/use-page';
import LinkRow from '@/views/shared/LinkRow.vue';

/** The name is matched on the phone. The server hears of this judge only if the person taps. */
const { judge } = defineProps<{ judge: string }>();

const judgeNames = useJudgeNames();
const navigation = useNavigation();
const isWanted = ref(false);
const match = computed(() => isWanted.value && matchJudge(judge, judgeNames.list));
const search = () => navigation.home({ name: ROUTES.judges, query: { search: judge } });

// Going through every judge's name must not hold up the hearing itself.
void afterPaint().then(() => {
  isWanted.value = true;
  return judgeNames.load();
});
</script>

<template>
  <LinkRow v-if="match === 'search'" :icon="chartIcon" :hint="t('judges.linkToSearch')" @click="search">
    {{ t('judges.link') }}
  </LinkRow>
  <LinkRow
    v-else-if="match"
    :icon="chartIcon"
    :hint="match.name"
    :to="{ name: ROUTES.judgeRates, params: { code: match.code } }"
  >
    {{ t('judges.link') }}
  </LinkRow>
</template>
