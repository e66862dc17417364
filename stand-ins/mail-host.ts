import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** As many hosts have it. */
const MOST_CONNECTIONS = 10;

type Fault =
  /** Turns connections and messages away. */
  | 'down'
  /** Reads a message to its end, and then refuses it. */
  | 'refusesMessages'
  /** Delivers a message, and never says so. */
  | 'silentAfterDelivery';

const refusal = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback that keeps what it is given. Without `options` it has no TLS and no log-in. */
export async function startMailHost(options: SMTPServerOptions = { disabledCommands: ['AUTH', 'STARTTLS'] }) {
  const mail: { to: string; subject: string; text: string }[] = [];
  const state: { fault: Fault | null } = { fault: null };
  const unlessDown = (done: (error?: Error) => void) => done(state.fault === 'down' ? refusal(421, 'Down') : undefined);

  const smtp = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 100,
    maxClients: MOST_CONNECTIONS,
    onConnect: (_session, done) => unlessDown(done),
    onMailFrom: (_address, _session, done) => unlessDown(done),
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          if (state.fault === 'refusesMessages') throw refusal(451, 'Try again later');
          mail.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
          if (state.fault !== 'silentAfterDelivery') done();
        })
        .catch(done);
    },
    ...options,
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  const { port } = smtp.server.address() as AddressInfo;
  return { port, mail, state, close: () => new Promise<void>((resolve) => smtp.close(resolve)) };
}
