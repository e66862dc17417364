import { onScopeDispose, ref, watch } from 'vue';
import type { ConsultationDraft } from '@/interfaces/consultation';
import type { AccountValue } from '@/interfaces/session';
import { reportFault } from '@/services/platform/faults';
import { language } from '@/services/language/language';
import { readStored, removeStored, writeStored } from '@/services/storage/stored-values';

const NAME: AccountValue = 'consultationDraft';
const PAUSE_MS = 400;

const emptyDraft = (): ConsultationDraft => ({
  id: crypto.randomUUID(),
  name: '',
  phone: '',
  email: '',
  language: language.value,
  caseType: 'unsure',
  message: '',
});

/** What was typed, kept encrypted until it is sent. A phone may close the app while its owner fetches a sign-in code. */
export function useDraft() {
  const draft = ref(emptyDraft());
  const isLoaded = ref(false);
  let waiting: ReturnType<typeof setTimeout> | undefined;

  function stopWaiting() {
    clearTimeout(waiting);
    waiting = undefined;
  }
  function keep() {
    stopWaiting();
    return writeStored(NAME, draft.value).catch(reportFault);
  }
  function discard() {
    stopWaiting();
    return removeStored(NAME).catch(reportFault);
  }

  void readStored<ConsultationDraft>(NAME)
    .catch(reportFault)
    .then((stored) => {
      if (stored) draft.value = stored;
      isLoaded.value = true;
    });
  watch(
    draft,
    () => {
      stopWaiting();
      waiting = setTimeout(() => void keep(), PAUSE_MS);
    },
    { deep: true },
  );
  onScopeDispose(() => {
    if (waiting) void keep();
  });

  return { draft, isLoaded, keep, discard };
}
