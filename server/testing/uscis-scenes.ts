import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { statusReply, type Step } from '../../stand-ins/uscis/replies';
import { profiles } from '../services/database/schema/accounts';
import type { startTestServer } from './test-server';

export const RECEIVED: Step = ['received', '2026-03-02'];
export const EVIDENCE: Step = ['evidence', '2026-10-06'];
export const APPROVED: Step = ['approved', '2026-12-14'];

let receipts = 0;
export const newReceipt = () => `TST${String(++receipts).padStart(10, '0')}`;

/** The steps that tests of USCIS cases share. */
export function uscisScenes({
  standIns,
  signIn,
  db,
}: Pick<Awaited<ReturnType<typeof startTestServer>>, 'standIns' | 'signIn' | 'db'>) {
  const setReply = (receipt: string, reply) => standIns.put(`/control/uscis/${receipt}`, reply);
  const setStatus = (receipt: string, step: Step, earlier?: Step[]) =>
    setReply(receipt, statusReply(receipt, step, earlier));
  const checkNow = () => standIns.post('/control/check-now');

  return {
    setReply,
    setStatus,
    checkNow,

    async changeStatus(receipt: string, step: Step, earlier?: Step[]) {
      await setStatus(receipt, step, earlier);
      await checkNow();
    },

    /** A signed-in phone that has a push token. */
    async phone(email?: string, language?: string) {
      const user = await signIn(email, language);
      const token = randomUUID();
      await user.put('/device', { token });
      const pushes = async () => (await standIns.get('/control/pushes')).body.filter((push) => push.token === token);
      return { ...user, token, pushes };
    },

    /** Adds a receipt that USCIS has received. */
    async follow(user, receiptNumber = newReceipt(), reply = statusReply(receiptNumber, RECEIVED)) {
      await setReply(receiptNumber, reply);
      const { body } = await user.post('/uscis-cases', { label: 'Rosa', receiptNumber });
      const path = `/uscis-cases/${body.id}`;
      return { ...body, path, read: async () => (await user.get(path)).body };
    },

    callsFor: async (...wanted: string[]): Promise<string[]> =>
      (await standIns.get('/control/uscis-calls')).body
        .map(({ receiptNumber }) => receiptNumber)
        .filter((receipt) => wanted.includes(receipt)),

    async setPlus({ userId }, days: number) {
      const plusUntil = new Date(Date.now() + days * 86_400_000);
      await db.update(profiles).set({ plusUntil }).where(eq(profiles.userId, userId));
      return plusUntil;
    },
  };
}
