import { defineStore } from 'pinia';
import { codeSentSchema, sessionSchema, type Session } from '@/interfaces/api/auth';
import { profileSchema } from '@/interfaces/api/profile';
import { callWithoutAccount } from '@/services/api/client';
import { send } from '@/services/http/send';
import { language } from '@/services/language/language';
import { useSession } from '@/services/session/session';

export async function askForCode(email: string): Promise<void> {
  const body = { email, language: language.value };
  await callWithoutAccount({ method: 'POST', path: '/auth/code', body, reply: codeSentSchema });
}

export const useSignIn = defineStore('signIn', () => {
  /** A code works once, so what it gave is held until the profile has arrived too. */
  let verified: { attempt: string; session: Session } | undefined;

  async function signIn(email: string, code: string): Promise<void> {
    const attempt = `${email} ${code}`;
    if (verified?.attempt !== attempt) {
      const body = { email, code, language: language.value };
      const session = await callWithoutAccount({ method: 'POST', path: '/auth/verify', body, reply: sessionSchema });
      verified = { attempt, session };
    }
    const { accessToken, refreshToken } = verified.session;
    await useSession().begin(refreshToken, await send({ path: '/profile', reply: profileSchema }, accessToken));
    verified = undefined;
  }

  return { signIn };
});
