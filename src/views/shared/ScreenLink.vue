<script setup lang="ts">
import { computed } from 'vue';
import { START_LOCATION, useRouter, type RouteLocationRaw } from 'vue-router';

// Not a RouterLink: each of those is drawn again at every navigation, also on the screens behind, and holds it up.
const { to } = defineProps<{ to: RouteLocationRaw }>();

const router = useRouter();
const href = computed(() => router.resolve(to, START_LOCATION).href);
</script>

<template>
  <a :href="href" @click.prevent="router.push(to)"><slot /></a>
</template>
