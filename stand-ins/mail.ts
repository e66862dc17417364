import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { html } from './html';
import type { StandInSetup } from './stand-in';

const SHOWN = 5;

/** A real SMTP server that keeps what it is given. */
export const mailStandIn: StandInSetup = async (app) => {
  const mail: { to: string; subject: string; text: string }[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          mail.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
          done();
        }, done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  app.addHook('onClose', () => new Promise<void>((resolve) => smtp.close(resolve)));

  app.get('/control/mail', () => mail);

  const render = () => {
    const newest = mail.slice(-SHOWN).reverse();
    if (newest.length === 0) return html`<p>No mail yet. Ask the app for a sign-in code, then reload this page.</p>`;
    return html`${newest.map(
      ({ to, subject, text }) =>
        html`<h3>${subject}</h3>
          <p class="soft">To ${to}</p>
          <p class="notice" style="white-space: pre-line">${text.trim()}</p>`,
    )}`;
  };

  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Immigration Case Tracker <demo@example.org>' },
    section: { title: 'Mail', render },
  };
};
