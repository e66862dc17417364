<script setup lang="ts">
import lockIcon from '@icons/lock-closed-outline.svg';
import { useBackButton } from '@ionic/vue';
import { onUnmounted, ref, watch } from 'vue';
import { t } from '@/services/language/language';
import { useLock } from '@/services/lock/lock';
import { useLifecycle } from '@/services/platform/lifecycle';
import CallCourtButton from '@/views/court/CallCourtButton.vue';
import AppButton from '@/views/shared/AppButton.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import { sayIfLockIsGone } from './lock-gone';
import OwnerPrompt from './owner-prompt';

const OVER_DIALOGS = 1000;
const lock = useLock();
/** The button is out of reach while a prompt shows, so a tap on it may mean that none has come. */
const hasTapped = ref(false);

// The button is never busy, since a prompt that does not answer must leave a way to try again.
async function unlock() {
  await lock.unlock();
  await sayIfLockIsGone();
}

function retry() {
  hasTapped.value = true;
  return unlock();
}

watch(
  () => lock.isOn,
  (isOn) => isOn && unlock(),
  { immediate: true },
);
onUnmounted(useBackButton(OVER_DIALOGS, () => useLifecycle().leaveApp()).unregister);
</script>

<template>
  <main v-if="lock.isOn" class="lock">
    <div class="page-body column stack loose">
      <h1 class="visually-hidden">{{ t('common.appName') }}</h1>
      <OwnerPrompt />
      <EmptyState :icon="lockIcon" :title="t('lock.locked')" :text="t('lock.remindersGoOn')">
        <AppButton @click="retry">{{ t(lock.lastCheck === 'failed' ? 'common.retry' : 'lock.unlock') }}</AppButton>
        <FailureNotice v-if="lock.lastCheck === 'failed'">{{ t('lock.failed') }}</FailureNotice>
        <template v-if="lock.lastCheck || hasTapped">
          <p class="soft">{{ t('lock.hotline') }}</p>
          <CallCourtButton />
        </template>
      </EmptyState>
    </div>
  </main>
</template>

<style scoped>
.lock {
  position: fixed;
  inset: 0;
  display: flex;
  padding-block: calc(16px + var(--ion-safe-area-top, 0px)) var(--ion-safe-area-bottom, 0px);
  overflow-y: auto;
  background: var(--ground);
  color: var(--ink);
}
.page-body {
  width: 100%;
  margin-block: auto;
}
</style>
