<script setup lang="ts">
import searchIcon from '@icons/search-outline.svg';
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import { useNavigation } from '@/views/page/use-page';

const navigation = useNavigation();
</script>

<template>
  <EmptyState :icon="searchIcon" :title="t('uscis.missing.title')" :text="t('uscis.missing.text')">
    <AppButton @click="navigation.home({ name: ROUTES.uscis })">{{ t('uscis.missing.list') }}</AppButton>
  </EmptyState>
</template>
