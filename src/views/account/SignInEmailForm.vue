<script setup lang="ts">
import { ref } from 'vue';
import { vFocusFirstError } from '@/directives/reveal';
import { emailField } from '@/interfaces/api/fields';
import { askForCode, type AwaitedCode } from '@/services/account/sign-in';
import { explainSignInFailure } from '@/services/account/sign-in-failure';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import TextField from '@/views/forms/TextField.vue';
import { useAttempt } from '@/views/forms/use-attempt';

const email = defineModel<string>({ required: true });
const emit = defineEmits<{ done: [code?: AwaitedCode] }>();

const error = ref('');
const { isBusy, failure, attempt } = useAttempt(explainSignInFailure);

/** The phone may close the app while the person reads their mail, so the code can also be typed without a new one. */
async function goOn({ needsCode }: { needsCode: boolean }) {
  const address = emailField.safeParse(email.value).data;
  error.value = address ? '' : t(email.value.trim() ? 'account.signIn.notEmail' : 'account.signIn.emailEmpty');
  if (!address) return;
  await attempt(async () => {
    const code = needsCode ? await askForCode(address) : undefined;
    email.value = address;
    emit('done', code);
  });
}
</script>

<template>
  <form v-focus-first-error class="sheet stack" novalidate @submit.prevent="goOn({ needsCode: true })">
    <TextField
      v-model="email"
      :label="t('account.signIn.email')"
      :error="error"
      inputmode="email"
      autocomplete="email"
      autocapitalize="none"
      autocorrect="off"
      spellcheck="false"
      enterkeyhint="send"
      maxlength="300"
    />
    <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
    <div class="stack tight">
      <AppButton type="submit" :busy="isBusy">{{ t('account.signIn.sendCode') }}</AppButton>
      <AppButton kind="plain" @click="goOn({ needsCode: false })">{{ t('account.signIn.haveCode') }}</AppButton>
    </div>
  </form>
</template>
