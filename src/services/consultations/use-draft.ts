import { onScopeDispose, ref, watch } from 'vue';
import { z } from 'zod';
import { CASE_TYPES, type ConsultationDraft } from '@/interfaces/consultation';
import { LANGUAGES } from '@/interfaces/language';
import type { AccountValue } from '@/interfaces/session';
import { reportFault } from '@/services/platform/faults';
import { language } from '@/services/language/language';
import { useSession } from '@/services/session/session';
import { defineValue } from '@/services/storage/records';

const saved = defineValue<ConsultationDraft & { owner?: string }>({
  name: 'consultationDraft' satisfies AccountValue,
  schema: z.object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    email: z.string(),
    language: z.enum(LANGUAGES),
    caseType: z.enum(CASE_TYPES),
    message: z.string(),
    owner: z.string().optional(),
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

/**
 * What was typed, kept encrypted until it is sent. A phone may close the app while its owner fetches a sign-in code.
 * It belongs to the first account that has it open, and is dropped when that account leaves or another comes.
 */
export function useDraft(onDropped: () => void) {
  const session = useSession();
  let owner: string | undefined;
  const draft = ref(emptyDraft());
  const isLoaded = ref(false);
  let waiting: ReturnType<typeof setTimeout> | undefined;

  function stopWaiting() {
    clearTimeout(waiting);
    waiting = undefined;
  }
  function keep() {
    stopWaiting();
    return saved.write({ ...draft.value, owner }).catch(reportFault);
  }
  function discard() {
    stopWaiting();
    return saved.remove().catch(reportFault);
  }

  /** An expired session leaves the form as it is, for its owner to sign in again. */
  function followSession() {
    if (session.state === 'lost') return;
    if (owner && owner !== session.userId) {
      draft.value = emptyDraft();
      onDropped();
    }
    owner = session.userId ?? undefined;
  }

  async function load() {
    const [stored] = await Promise.all([saved.read().catch(reportFault), session.load()]);
    if (stored) {
      const { owner: itsOwner, ...typed } = stored;
      if (!itsOwner || itsOwner === session.userId) draft.value = typed;
    }
    followSession();
    isLoaded.value = true;
  }

  void load();
  watch([() => session.state, () => session.userId], followSession, { flush: 'sync' });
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
