import { createInterface } from 'node:readline';
import { serveSettingsSchema } from '../../server/interfaces/settings';
import { createCore } from '../../server/services/core';
import { openDatabase } from '../../server/services/database/open-database';
import { OperatorError } from '../../server/services/errors';
import { createLog } from '../../server/services/log';
import { readSettings } from '../../server/services/read-settings';
import { createServices } from '../../server/services/service-list';

export async function deleteAgain(): Promise<void> {
  if (process.stdin.isTTY) throw new OperatorError("Give the servers' logs on standard input.");
  const settings = readSettings(serveSettingsSchema, process.env);
  const log = createLog('warn', process.stderr);
  const database = await openDatabase(settings, log);
  try {
    const { deletionLog, accounts } = createServices(createCore(settings, log, database));
    const { logged, underOtherSecret, userIds } = await deletionLog.findRevived(createInterface(process.stdin));
    for (const userId of userIds) await accounts.delete(userId);
    console.log(`Deletions in the logs: ${logged}. Accounts deleted again: ${userIds.length}.`);
    if (underOtherSecret > 0) {
      throw new OperatorError(
        `${underOtherSecret} more were logged under another SECRET. Run this again with that one.`,
      );
    }
  } finally {
    await database.close();
  }
}
