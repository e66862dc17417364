import { CODE_MINUTES } from '../../src/interfaces/api/auth';
import type { Language } from '../../src/interfaces/language';

const PURPOSES = {
  signIn: { es: 'iniciar sesión', en: 'sign in' },
  deleteAccount: { es: 'eliminar su cuenta', en: 'delete your account' },
  editor: { es: 'entrar a la consola de edición', en: "open the editors' console" },
};
export type CodePurpose = keyof typeof PURPOSES;

/** The subject has no code, because a locked phone shows it. */
export function codeMail(purpose: CodePurpose, language: Language, code: string) {
  const goal = PURPOSES[purpose][language];
  return {
    es: {
      subject: `Su código para ${goal}`,
      text: `Su código de Mi Caso de Inmigración para ${goal} es:\n\n${code}\n\nSirve una sola vez, durante ${CODE_MINUTES} minutos. No se lo dé a nadie.\nSi usted no lo pidió, ignore este mensaje.\n`,
    },
    en: {
      subject: `Your code to ${goal}`,
      text: `Your Immigration Case Tracker code to ${goal} is:\n\n${code}\n\nIt works once, for ${CODE_MINUTES} minutes. Do not give it to anyone.\nIf you did not ask for it, ignore this message.\n`,
    },
  }[language];
}
