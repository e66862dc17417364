<script setup lang="ts">
import callIcon from '@icons/call-outline.svg';
import siteIcon from '@icons/globe-outline.svg';
import { USCIS_CONTACT_CENTER, USCIS_STATUS_PAGE } from '@/interfaces/uscis-case';
import { t } from '@/services/language/language';
import LinkRow from '@/views/shared/LinkRow.vue';
</script>

<template>
  <div class="rows">
    <LinkRow :icon="siteIcon" :href="USCIS_STATUS_PAGE">{{ t('uscis.official.site') }}</LinkRow>
    <LinkRow :icon="callIcon" :href="`tel:+${USCIS_CONTACT_CENTER}`" :hint="USCIS_CONTACT_CENTER">
      {{ t('uscis.official.call') }}
    </LinkRow>
  </div>
</template>
