import type { Core, RateLimit } from '../../interfaces/core';
import type { CodePurpose } from '../../views/code-mail';

const HOUR = 3600;

/** How many codes may be sent and guessed at. */
export function createCodeLimits({ settings, rateLimit }: Core) {
  const perIp = rateLimit('codes-ip', { uses: settings.CODES_PER_IP_PER_HOUR, perSeconds: HOUR });
  const overall = rateLimit('codes', { uses: settings.CODES_PER_HOUR, perSeconds: HOUR });
  const perAddress = rateLimit('codes-address', { uses: 5, perSeconds: HOUR });
  /** By address, whatever the purpose. Asking for a new code does not reset it. */
  const wrongGuesses = rateLimit('guesses', { uses: 15, perSeconds: 24 * HOUR });

  // By purpose, or a stranger could use up an address's sign-in codes by asking for another kind.
  const inbox = (purpose: CodePurpose, email: string) => `${purpose} ${email}`;

  return {
    wrongGuesses,

    /** Counts one mail, or refuses and counts nothing. Gives the way to take it back. */
    async reserve(purpose: CodePurpose, email: string, ip: string): Promise<() => Promise<unknown>> {
      const counted: [RateLimit, string][] = [];
      const takeBack = () => Promise.all(counted.map(([limit, key]) => limit.giveBack(key)));
      try {
        for (const [limit, key] of [
          [perIp, ip],
          [perAddress, inbox(purpose, email)],
          [overall, 'all'],
        ] as const) {
          // A limit counts the use that it refuses too.
          counted.push([limit, key]);
          await limit.take(key);
        }
      } catch (error) {
        await takeBack();
        throw error;
      }
      return takeBack;
    },

    hasCodesLeft: (purpose: CodePurpose, email: string) => perAddress.hasUsesLeft(inbox(purpose, email)),

    /** Only an address's owner can use a code, and may need another at once for a second phone. */
    allowAnother: (purpose: CodePurpose, email: string) => perAddress.giveBack(inbox(purpose, email)),
  };
}
