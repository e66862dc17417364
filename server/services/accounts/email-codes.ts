import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES } from '../../../src/interfaces/api/auth';
import type { Language } from '../../../src/interfaces/language';
import type { Core, Database } from '../../interfaces/core';
import { codeMail, type CodePurpose } from '../../views/code-mail';
import { NOW, onlyRow, secondsFromNow } from '../database/columns';
import { emailCodes, profiles } from '../database/schema/accounts';
import { Refusal } from '../errors';

const ATTEMPTS_PER_CODE = 5;
const HOUR = 3600;

interface CodeRequest {
  purpose: CodePurpose;
  email: string;
  language: Language;
  ip: string;
  /** False counts against the limits and sends nothing, so that the reply does not tell who is on a list. */
  deliver?: boolean;
}

/** One-time codes that prove an address. Addresses come already read by `emailField`. */
export function createEmailCodes({ db, settings, digest, rateLimit, sendMail }: Core) {
  const perIp = rateLimit('codes-ip', { uses: settings.CODES_PER_IP_PER_HOUR, perSeconds: HOUR });
  const perAddress = rateLimit('codes-address', { uses: 5, perSeconds: HOUR });
  const overall = rateLimit('codes', { uses: settings.CODES_PER_HOUR, perSeconds: HOUR });
  // Asking for a new code does not reset this one.
  const wrongGuesses = rateLimit('guesses', { uses: 15, perSeconds: 24 * HOUR });

  const hashAddress = (email: string) => digest('address', email);
  const hashCode = (purpose: CodePurpose, email: string, code: string) => digest('code', `${purpose} ${email} ${code}`);
  const wrongCode = () => new Refusal('wrong_code', 'The code is wrong or no longer valid.');

  return {
    async send({ purpose, email, language, ip, deliver = true }: CodeRequest): Promise<void> {
      await perIp.take(ip);
      await perAddress.take(email);
      await overall.take('all');

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      if (deliver) {
        // Sent before it is stored: a mail outage neither cancels the last code nor uses up the address's five.
        await sendMail({ to: email, ...codeMail(purpose, language, code) }).catch(async (error: unknown) => {
          await perAddress.giveBack(email);
          throw error;
        });
      }
      const codeHash = deliver ? hashCode(purpose, email, code) : '';
      const fresh = { codeHash, attempts: 0, expiresAt: secondsFromNow(CODE_MINUTES * 60) };
      await db
        .insert(emailCodes)
        .values({ addressHash: hashAddress(email), purpose, ...fresh })
        .onConflictDoUpdate({ target: [emailCodes.addressHash, emailCodes.purpose], set: fresh });
    },

    /** Uses the code up, or throws `wrong_code` or `rate_limited`. */
    async redeem({ purpose, email, code }: { purpose: CodePurpose; email: string; code: string }): Promise<void> {
      const thisCode = and(eq(emailCodes.addressHash, hashAddress(email)), eq(emailCodes.purpose, purpose));
      // Each attempt is counted before it is compared, so parallel guesses gain nothing.
      const live = await db
        .update(emailCodes)
        .set({ attempts: sql`${emailCodes.attempts} + 1` })
        .where(and(thisCode, lt(emailCodes.attempts, ATTEMPTS_PER_CODE), gt(emailCodes.expiresAt, NOW)))
        .returning({ attempts: emailCodes.attempts });
      if (live.length === 0) throw wrongCode();
      await wrongGuesses.take(email);

      const used = await db
        .delete(emailCodes)
        .where(and(thisCode, eq(emailCodes.codeHash, hashCode(purpose, email, code))))
        .returning({ purpose: emailCodes.purpose });
      if (used.length === 0) throw wrongCode();
      await wrongGuesses.giveBack(email);
    },

    forgetAccount: async (tx: Database, userId: string) => {
      const { email } = onlyRow(await tx.select().from(profiles).where(eq(profiles.userId, userId)));
      await tx.delete(emailCodes).where(eq(emailCodes.addressHash, hashAddress(email)));
    },
  };
}
