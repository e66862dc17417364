import { asc, gt } from 'drizzle-orm';
import type { Core, DeletionStep } from '../../interfaces/core';
import { profiles } from '../database/schema/accounts';

const ACCOUNTS_AT_ONCE = 10_000;
/** A log service may have wrapped the line in JSON of its own, and escaped its quote marks. */
const LOGGED_DELETION = /deletedAccount\\*":\s*\\*"([\w-]{8})\.([\w-]{43})/g;

/**
 * A backup outlives a deletion, so the log remembers each one. It names the account's id by a keyed hash, which tells
 * nothing without SECRET and that backup, and does not fit a later account of the same address.
 */
export function createDeletionLog({ db, log, digest }: Core) {
  // LOG_LEVEL must not drop the lines that a restore depends on.
  const always = log.child({}, { level: 'info' });
  const secretMark = digest('deleted-account-key').slice(0, 8);
  const hash = (userId: string) => digest('deleted-account', userId);

  const record: DeletionStep = (_tx, userId) => {
    always.info({ deletedAccount: `${secretMark}.${hash(userId)}` }, 'account deleted');
    return Promise.resolve();
  };

  async function accountsAmong(hashes: Set<string>): Promise<string[]> {
    const found: string[] = [];
    let last: string | undefined;
    do {
      const rows = await db
        .select({ userId: profiles.userId })
        .from(profiles)
        .where(last === undefined ? undefined : gt(profiles.userId, last))
        .orderBy(asc(profiles.userId))
        .limit(ACCOUNTS_AT_ONCE);
      found.push(...rows.map(({ userId }) => userId).filter((userId) => hashes.has(hash(userId))));
      last = rows.at(-1)?.userId;
    } while (last);
    return found;
  }

  /** The accounts that these lines say were deleted, and that the database has all the same. */
  async function findRevived(lines: AsyncIterable<string>) {
    const hashes = new Set<string>();
    const underOtherSecret = new Set<string>();
    for await (const line of lines) {
      for (const [, mark, hashed = ''] of line.matchAll(LOGGED_DELETION)) {
        (mark === secretMark ? hashes : underOtherSecret).add(hashed);
      }
    }
    return { logged: hashes.size, underOtherSecret: underOtherSecret.size, userIds: await accountsAmong(hashes) };
  }

  return { record, findRevived };
}
