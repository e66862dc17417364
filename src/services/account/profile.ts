import { defineStore } from 'pinia';
import { watch } from 'vue';
import { languageField } from '@/interfaces/api/fields';
import { profileSchema, type ProfileChange } from '@/interfaces/api/profile';
import { callWithAccount } from '@/services/api/client';
import { keepInStepWithServer } from '@/services/api/keep-in-step';
import { reportUnexpected } from '@/services/http/api-failure';
import { language } from '@/services/language/language';
import { oneAtATime } from '@/services/platform/turns';
import { accountCache } from '@/services/session/account-cache';
import { useSession } from '@/services/session/session';

const sentLanguage = accountCache('sentLanguage', languageField);

/** Keeps the session's profile level with the server's. */
export const useProfileSync = defineStore('profileSync', () => {
  const session = useSession();
  // In turn, so that a slow read cannot undo a change on screen.
  const inTurn = oneAtATime();

  const call = (parts: { method?: 'PATCH'; body?: ProfileChange }) =>
    inTurn(async () =>
      session.keepProfile(await callWithAccount({ ...parts, path: '/profile', reply: profileSchema })),
    );
  const refresh = () => call({});
  const change = (body: ProfileChange) => call({ method: 'PATCH', body });

  // Each choice is sent once, so that two phones in different languages do not take turns overwriting the profile.
  async function sync(): Promise<void> {
    if (!session.userId) return;
    const choice = language.value;
    if ((await sentLanguage.read()) === choice) return refresh();
    await change({ language: choice });
    await sentLanguage.write(choice);
  }

  watch(language, () => sync().catch(reportUnexpected));

  return { refresh, change, start: () => keepInStepWithServer(sync) };
});
