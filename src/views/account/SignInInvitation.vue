<script setup lang="ts">
import personIcon from '@icons/person-circle-outline.svg';
import { computed } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import { useSession } from '@/services/session/session';
import AppButton from '@/views/shared/AppButton.vue';
import EmptyState from '@/views/shared/EmptyState.vue';

const session = useSession();

const reason = computed(() => (session.state === 'lost' ? 'lost' : 'signedOut'));
</script>

<template>
  <EmptyState :icon="personIcon" :title="t(`account.${reason}.title`)" :text="t(`account.${reason}.text`)">
    <AppButton :to="{ name: ROUTES.signIn }">{{ t('account.signIn.title') }}</AppButton>
  </EmptyState>
</template>
