import { onScopeDispose, ref, watch } from 'vue';
import { z } from 'zod';
import { CASE_TYPES, type ConsultationDraft } from '@/interfaces/consultation';
import { LANGUAGES } from '@/interfaces/language';
import type { AccountValue } from '@/interfaces/session';
import { reportFault } from '@/services/platform/faults';
import { language } from '@/services/language/language';
import { defineValue } from '@/services/storage/records';

const saved = defineValue<ConsultationDraft>({
  name: 'consultationDraft' satisfies AccountValue,
  schema: z.object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    email: z.string(),
    language: z.enum(LANGUAGES),
    caseType: z.enum(CASE_TYPES),
    message: z.string(),
  }),
});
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
    return saved.write(draft.value).catch(reportFault);
  }
  function discard() {
    stopWaiting();
    return saved.remove().catch(reportFault);
  }

  void saved
    .read()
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
