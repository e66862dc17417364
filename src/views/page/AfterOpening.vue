<script setup lang="ts">
import { useHasOpened } from './use-page';

/** For what lies below the first screenful. It is drawn once the screen is in view, and so does not hold it up. */
const hasOpened = useHasOpened();
</script>

<template><slot v-if="hasOpened" /></template>
