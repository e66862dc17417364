<script setup lang="ts">
import callIcon from '@icons/call-outline.svg';
import { callLink, phoneNumber } from '@/pipes/phone-number';
import { HOTLINE } from '@/services/court-site/official-sources';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';

defineProps<{ phone?: string | null; primary?: boolean }>();
</script>

<template>
  <AppButton :kind="primary ? 'primary' : 'soft'" :icon="callIcon" :href="callLink(phone ?? HOTLINE)">
    {{ t(phone ? 'court.callCourt' : 'court.callHotline', { phone: phoneNumber(phone ?? HOTLINE) }) }}
  </AppButton>
</template>
