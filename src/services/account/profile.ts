import { watch } from 'vue';
import { profileSchema, type ProfileChange } from '@/interfaces/api/profile';
import type { Language } from '@/interfaces/language';
import { reportUnexpected } from '@/services/http/api-failure';
import { callWithAccount } from '@/services/api/client';
import { atEachChance } from '@/services/api/each-chance';
import { oneAtATime } from '@/services/platform/one-at-a-time';
import { language } from '@/services/language/language';
import { accountCache } from '@/services/session/account-cache';
import { keepProfile, userId } from '@/services/session/session';

// In turn, so that a slow read cannot undo a change on screen.
const inTurn = oneAtATime();

export function refreshProfile(): Promise<void> {
  return inTurn(async () => keepProfile(await callWithAccount({ path: '/profile', reply: profileSchema })));
}

export function changeProfile(body: ProfileChange): Promise<void> {
  return inTurn(async () =>
    keepProfile(await callWithAccount({ method: 'PATCH', path: '/profile', body, reply: profileSchema })),
  );
}

const sentLanguage = accountCache<Language>('sentLanguage');

// Each choice is sent once, so that two phones in different languages do not take turns overwriting the profile.
async function syncProfile(): Promise<void> {
  if (!userId.value) return;
  const choice = language.value;
  if ((await sentLanguage.read()) === choice) return refreshProfile();
  await changeProfile({ language: choice });
  await sentLanguage.write(choice);
}

export function keepProfileCurrent(): Promise<void> {
  watch(language, () => syncProfile().catch(reportUnexpected));
  return atEachChance(syncProfile);
}
