<script setup lang="ts">
import type { StatusAction } from '@/interfaces/api/uscis';
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** A status that asks for nothing does not show that nothing is required, so there is always a line. */
defineProps<{ action: StatusAction | null }>();

const GUIDE = { name: ROUTES.article, params: { slug: 'uscis-statuses' } };
</script>

<template>
  <NoticeBox :title="action ? t('uscis.todo.title') : undefined">
    {{ t(`uscis.todo.${action ?? 'always'}`) }}
    <template v-if="action" #actions>
      <AppButton v-if="action === 'check_court'" kind="soft" :to="{ name: ROUTES.addCourtCase }">
        {{ t('uscis.todo.court') }}
      </AppButton>
      <AppButton v-else kind="soft" :to="GUIDE">{{ t('uscis.todo.guide') }}</AppButton>
    </template>
  </NoticeBox>
</template>
