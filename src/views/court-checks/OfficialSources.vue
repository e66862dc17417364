<script setup lang="ts">
import callIcon from '@icons/call-outline.svg';
import siteIcon from '@icons/globe-outline.svg';
import { callLink, phoneNumber } from '@/pipes/phone-number';
import { HOTLINE, officialSite } from '@/services/court-site/official-sources';
import { t } from '@/services/language/language';
import LinkRow from '@/views/shared/LinkRow.vue';
</script>

<template>
  <div class="rows">
    <LinkRow :icon="siteIcon" :href="officialSite">{{ t('court.site') }}</LinkRow>
    <LinkRow :icon="callIcon" :href="callLink(HOTLINE)" :hint="t('court.hotlineHint')">
      {{ t('court.hotline', { phone: phoneNumber(HOTLINE) }) }}
    </LinkRow>
  </div>
</template>
