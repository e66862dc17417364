<script setup lang="ts">
import sendIcon from '@icons/share-social-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import LinkRow from '@/views/shared/LinkRow.vue';

/** `ownerId` is a court case's or an own date's. */
defineProps<{ ownerId: string }>();
</script>

<template>
  <LinkRow :icon="sendIcon" :to="{ name: ROUTES.shareDate, params: { id: ownerId } }">
    {{ t('dates.share.link') }}
  </LinkRow>
</template>
