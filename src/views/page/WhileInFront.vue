<script setup lang="ts">
import { useIsInFront } from './use-page';

/** A part of its own, so that leaving a screen draws only this again, and not all of that screen. */
const inFront = useIsInFront();
</script>

<template><slot v-if="inFront" /></template>
