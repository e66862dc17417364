<script setup lang="ts">
import copyIcon from '@icons/archive-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { useLastCopy } from '@/services/backup/last-copy';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const lastCopy = useLastCopy();
</script>

<template>
  <NoticeBox :icon="copyIcon" :title="t('backup.offer.title')">
    {{ t('backup.offer.text') }}
    <template #actions>
      <AppButton kind="soft" :to="{ name: ROUTES.saveCopy }" @click="lastCopy.noteOffer()">
        {{ t('backup.save.title') }}
      </AppButton>
      <AppButton kind="plain" @click="lastCopy.noteOffer()">{{ t('backup.offer.later') }}</AppButton>
    </template>
  </NoticeBox>
</template>
