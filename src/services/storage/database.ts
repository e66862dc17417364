import { CapacitorSQLite } from '@capacitor-community/sqlite';
import type { SqlValue, Statement } from '@/interfaces/storage';
import { oneAtATime } from '@/services/platform/one-at-a-time';
import { MIGRATIONS } from './migrations';
import { readPreference, writePreference } from './preferences';
import { sqlitePlatform } from './sqlite-platform';

// The plugin cannot rename a file, so one is set aside by moving on to the next number.
const FILE_NUMBER = 'databaseFile';
const fileName = (number: number) => `tracker${number}`;
const currentFile = async () => (await readPreference<number>(FILE_NUMBER)) ?? 1;

// There is one connection, and a read must not see half of a transaction.
const inTurn = oneAtATime();
let openName: string | undefined;

async function select<Row>(database: string, statement: string, values: SqlValue[]): Promise<Row[]> {
  const rows = ((await CapacitorSQLite.query({ database, statement, values })).values ?? []) as object[];
  // iOS puts the column names in a row of their own.
  return rows.filter((row) => !('ios_columns' in row)) as Row[];
}

async function migrate(database: string): Promise<void> {
  const [row] = await select<{ user_version: number }>(database, 'PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The database was written by a newer version of the app.');
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await CapacitorSQLite.execute({ database, statements: `${steps.join(';\n')};`, transaction: true });
  await sqlitePlatform.persist(database);
}

async function connect(database: string): Promise<void> {
  const { encrypted } = sqlitePlatform;
  await CapacitorSQLite.createConnection({
    database,
    encrypted,
    mode: encrypted ? 'secret' : 'no-encryption',
    version: 1,
  });
}

// With an empty list, this closes every connection.
const closeConnections = () => CapacitorSQLite.checkConnectionsConsistency({ dbNames: [], openModes: [] });

async function open(): Promise<string> {
  if (openName) return openName;
  const [database, hasKey] = await Promise.all([currentFile().then(fileName), sqlitePlatform.findKey()]);
  if (!hasKey) {
    // A locked iPhone hides the key. Making a new one would shut the saved cases away for good.
    if ((await CapacitorSQLite.isDatabase({ database })).result) throw new Error('The database has no key.');
    await sqlitePlatform.makeKey();
  }
  // A connection outlives a failed opening, and a reload of the web view.
  await connect(database).catch(() => closeConnections().then(() => connect(database)));
  await CapacitorSQLite.open({ database });
  await migrate(database);
  return (openName = database);
}

/** Like `write`, this opens the database on first use, and tries again on the next use if that fails. */
export function query<Row>(statement: string, values: SqlValue[] = []): Promise<Row[]> {
  return inTurn(async () => select<Row>(await open(), statement, values));
}

/** Runs the statements in one transaction. */
export function write(set: Statement[]): Promise<void> {
  return inTurn(async () => {
    if (set.length === 0) return;
    const database = await open();
    await CapacitorSQLite.executeSet({ database, set, transaction: true });
    await sqlitePlatform.persist(database);
  });
}

async function moveToNextFile(): Promise<void> {
  await writePreference(FILE_NUMBER, (await currentFile()) + 1);
  openName = undefined;
}

/** Leaves the present file untouched, and begins an empty one. */
export function setDatabaseAside(): Promise<void> {
  return inTurn(moveToNextFile);
}

/** Deletes the database and its key. Without the key, files that were set aside can never be read either. */
export function eraseDatabase(): Promise<void> {
  return inTurn(async () => {
    // The plugin cannot delete a file that it cannot open.
    await open()
      .then((database) => CapacitorSQLite.deleteDatabase({ database }))
      .catch(moveToNextFile);
    openName = undefined;
    await closeConnections();
    await sqlitePlatform.forgetKey();
  });
}
