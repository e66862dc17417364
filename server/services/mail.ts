import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Core } from '../interfaces/core';
import type { Settings } from '../interfaces/settings';
import { Refusal } from './errors';

const TIMEOUT_MS = 10_000;

export function createMailer(settings: Settings, log: Logger): Core['sendMail'] {
  const transport = createTransport(
    { url: settings.SMTP_URL, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: settings.MAIL_FROM },
  );
  return async (mail) => {
    try {
      await transport.sendMail(mail);
    } catch (err) {
      log.error({ err }, 'mail not sent');
      throw new Refusal('mail_unavailable', 'The e-mail could not be sent. Try again later.');
    }
  };
}
