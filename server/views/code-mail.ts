import { LONG_CODE, type CodeKind } from '../../src/interfaces/api/auth';
import type { Language } from '../../src/interfaces/language';

const PURPOSES = {
  signIn: { es: 'iniciar sesión', en: 'sign in' },
  deleteAccount: { es: 'eliminar su cuenta', en: 'delete your account' },
  editor: { es: 'entrar a la consola de edición', en: "open the editors' console" },
};
export type CodePurpose = keyof typeof PURPOSES;

const WHY_LONG = {
  es: 'Es más largo que de costumbre porque hubo muchos intentos con su correo.',
  en: 'It is longer than usual because there have been many attempts with your address.',
};

/** The subject has no code, because a locked phone shows it. */
export function codeMail(purpose: CodePurpose, language: Language, code: string, kind: CodeKind) {
  const goal = PURPOSES[purpose][language];
  const isLong = kind === LONG_CODE;
  const shown = isLong ? code.replace(/\d{4}(?=\d)/g, '$& ') : code;
  const why = isLong ? `${WHY_LONG[language]}\n` : '';
  return {
    es: {
      subject: `Su código para ${goal}`,
      text: `Su código de Mi Caso de Inmigración para ${goal} es:\n\n${shown}\n\n${why}Sirve una sola vez, durante ${kind.minutes} minutos. No se lo dé a nadie.\nSi usted no lo pidió, ignore este mensaje.\n`,
    },
    en: {
      subject: `Your code to ${goal}`,
      text: `Your Immigration Case Tracker code to ${goal} is:\n\n${shown}\n\n${why}It works once, for ${kind.minutes} minutes. Do not give it to anyone.\nIf you did not ask for it, ignore this message.\n`,
    },
  }[language];
}
