<script setup lang="ts">
import { defineCustomElement as defineContent } from '@ionic/core/components/ion-refresher-content.js';
import { defineCustomElement as defineRefresher } from '@ionic/core/components/ion-refresher.js';
import type { RefresherCustomEvent } from '@ionic/vue';

// Defined here, not imported from @ionic/vue, which would put them in the start-up script.
defineRefresher();
defineContent();

const { refresh } = defineProps<{ refresh: () => Promise<unknown> }>();

async function run(event: RefresherCustomEvent) {
  await refresh().finally(() => event.target.complete());
}
</script>

<template>
  <ion-refresher slot="fixed" aria-hidden="true" @ionRefresh="run"><ion-refresher-content /></ion-refresher>
</template>
