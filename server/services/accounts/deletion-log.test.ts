import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { profiles } from '../database/schema/accounts';

const { db, signIn, logLines, services } = await startTestServer({ LOG_LEVEL: 'error' });

it('logs a deletion at any level, and finds that account alone in a restored database', async () => {
  const leaver = await signIn();
  await leaver.delete('/profile');
  await signIn(leaver.email);
  await db.insert(profiles).values({ userId: leaver.userId, email: 'restored@example.org', language: 'es' });

  const wrapped = logLines.map((log) => JSON.stringify({ log, stream: 'stdout' }));
  for (const lines of [logLines, wrapped, ['', 'not JSON', ...logLines, ...logLines]]) {
    const found = await services.deletionLog.findRevived(Readable.from(lines));
    expect(found).toEqual({ logged: 1, underOtherSecret: 0, userIds: [leaver.userId] });
  }
});
