<script setup lang="ts">
import { defineCustomElement } from '@ionic/core/components/ion-toast.js';
import { useOverlay } from './use-overlay';

const { message } = defineProps<{ message: string }>();

defineCustomElement();
useOverlay(Object.assign(document.createElement('ion-toast'), { message }));
</script>

<template><slot /></template>
