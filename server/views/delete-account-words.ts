import { CODE_LENGTH, CODE_MINUTES } from '../../src/interfaces/api/auth';
import type { Language } from '../../src/interfaces/language';

const es = {
  title: 'Eliminar su cuenta',
  otherLanguage: { code: 'en', name: 'English' },
  removes:
    'Esto elimina para siempre lo que guardamos de usted en Mi Caso de Inmigración: su correo, sus casos de USCIS con su historial y sus solicitudes de consulta.',
  keeps:
    'Sus casos de la corte y sus recordatorios están solo en su teléfono, y siguen allí. Para quitarlos, elimínelos en la app.',
  billing: 'Si paga Plus, cancélelo en App Store o Google Play. Eliminar la cuenta no detiene el cobro.',
  email: 'Correo electrónico de la cuenta',
  sendCode: 'Enviarme un código',
  sentTo: `Enviamos un código, que sirve por ${CODE_MINUTES} minutos, a`,
  code: `Código de ${CODE_LENGTH} dígitos`,
  confirm: 'Eliminar mi cuenta',
  startAgain: 'Pedir otro código',
  done: 'Listo. Ya no hay ninguna cuenta con ese correo.',
  problems: {
    email: 'Revise el correo. Debe ser como nombre@ejemplo.com.',
    code: 'El código no es correcto o ya venció. Revíselo, o pida otro.',
    rate_limited: 'Hubo demasiados intentos. Inténtelo más tarde.',
    mail_unavailable: 'No pudimos enviar el correo. Inténtelo en unos minutos.',
  },
};

const en: typeof es = {
  title: 'Delete your account',
  otherLanguage: { code: 'es', name: 'Español' },
  removes:
    'This deletes, for good, what we keep about you in Immigration Case Tracker: your e-mail address, your USCIS cases with their history, and your consultation requests.',
  keeps:
    'Your court cases and reminders are only on your phone, and they stay there. To remove them, delete them in the app.',
  billing:
    'If you pay for Plus, cancel it in the App Store or Google Play. Deleting the account does not stop the charge.',
  email: "The account's e-mail address",
  sendCode: 'Send me a code',
  sentTo: `We sent a code, which works for ${CODE_MINUTES} minutes, to`,
  code: `${CODE_LENGTH}-digit code`,
  confirm: 'Delete my account',
  startAgain: 'Ask for another code',
  done: 'Done. There is no longer an account with that address.',
  problems: {
    email: 'Check the address. It should look like name@example.com.',
    code: 'The code is wrong or has expired. Check it, or ask for another.',
    rate_limited: 'There were too many attempts. Try again later.',
    mail_unavailable: 'We could not send the e-mail. Try again in a few minutes.',
  },
};

export const DELETE_ACCOUNT_WORDS: Record<Language, typeof es> = { es, en };
export type DeleteAccountProblem = keyof typeof es.problems;
