<script setup lang="ts">
import { ROUTES } from '@/interfaces/routes';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const { id } = defineProps<{ id: string; name: string; primary?: boolean }>();
const confirm = async () => (await import('@/services/court-cases/case-editing')).confirmName(id);
</script>

<template>
  <NoticeBox :title="t('court.whose.title')">
    {{ t('court.whose.text', { name }) }}
    <template #actions>
      <div class="row answers">
        <AppButton :kind="primary ? 'primary' : 'soft'" @click="confirm">{{ t('court.whose.yes') }}</AppButton>
        <AppButton kind="soft" :to="{ name: ROUTES.editCourtCase, params: { id } }">{{
          t('court.whose.no')
        }}</AppButton>
      </div>
    </template>
  </NoticeBox>
</template>

<style scoped>
.answers > * {
  flex: 1 1 auto;
}
</style>
