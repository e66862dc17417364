<script setup lang="ts">
import type { RouteLocationRaw } from 'vue-router';
import { t } from '@/services/language/language';
import ScreenLink from './ScreenLink.vue';

/** Something to tap: a link to a screen with `to`, a link out of the app with `href`, or else a button. */
defineProps<{ to?: RouteLocationRaw; href?: string; type?: 'button' | 'submit' }>();
</script>

<template>
  <ScreenLink v-if="to" :to="to"><slot /></ScreenLink>
  <a v-else-if="href?.startsWith('http')" :href="href" target="_blank" rel="noreferrer">
    <slot /><span class="visually-hidden">{{ t('common.opensOutside') }}</span>
  </a>
  <a v-else-if="href" :href="href"><slot /></a>
  <button v-else :type="type ?? 'button'"><slot /></button>
</template>
