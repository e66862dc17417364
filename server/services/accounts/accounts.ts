import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Profile, ProfileChange } from '../../../src/interfaces/api/profile';
import type { Language } from '../../../src/interfaces/language';
import type { Core, DeletionStep } from '../../interfaces/core';
import { onlyRow } from '../database/columns';
import { profiles } from '../database/schema/accounts';
import { signedOut } from './sessions';

export const hasPlus = (plusUntil: Date | null) => plusUntil !== null && plusUntil.getTime() > Date.now();

function describe([row]: (typeof profiles.$inferSelect)[]): Profile {
  if (!row) throw signedOut();
  return {
    userId: row.userId,
    email: row.email,
    language: row.language,
    uscisAlerts: row.uscisAlerts,
    isPlus: hasPlus(row.plusUntil),
    plusUntil: row.plusUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function createAccounts({ db }: Core, deletionSteps: DeletionStep[]) {
  const byId = (userId: string) => eq(profiles.userId, userId);
  const findProfile = db
    .select()
    .from(profiles)
    .where(eq(profiles.userId, sql.placeholder('userId')))
    .prepare('profile');
  const read = async (userId: string) => describe(await findProfile.execute({ userId }));

  const remove = (...conditions: [SQL, ...SQL[]]) =>
    db.transaction(async (tx) => {
      const [profile] = await tx
        .select()
        .from(profiles)
        .where(and(...conditions))
        .for('no key update');
      if (!profile) return;
      for (const step of deletionSteps) await step(tx, profile.userId);
      await tx.delete(profiles).where(byId(profile.userId));
    });

  return {
    read,

    /** An account begins when its address is first proved. Returns its id. */
    async findOrCreate(email: string, language: Language): Promise<string> {
      const rows = await db
        .insert(profiles)
        .values({ email, language })
        .onConflictDoUpdate({ target: profiles.email, set: { email } })
        .returning({ userId: profiles.userId });
      return onlyRow(rows).userId;
    },

    async change(userId: string, change: ProfileChange): Promise<Profile> {
      if (Object.keys(change).length === 0) return read(userId);
      return describe(await db.update(profiles).set(change).where(byId(userId)).returning());
    },

    delete: (userId: string) => remove(byId(userId)),
    deleteByEmail: (email: string, askedAt: Date) =>
      remove(eq(profiles.email, email), lte(profiles.createdAt, askedAt)),
  };
}
