import { randomBytes } from 'node:crypto';
import type { SqlValue } from 'sql.js';
import type { Device, Options } from '../plugin';
import { SqliteFile } from './sqlite-file';
import { sqliteWrites } from './sqlite-writes';

export function sqlite(device: Device) {
  const isAndroid = device.platform === 'android';
  const files = new Map<string, SqliteFile>();
  const connections = new Map<string, { isEncrypted: boolean; isOpen: boolean }>();
  let lastOpened = '';

  function connectionTo(name: string) {
    const connection = connections.get(name);
    if (connection) return connection;
    throw new Error(isAndroid ? `No available connection for database ${name}` : `Connection to ${name} not available`);
  }

  function openFile({ database }: Options) {
    if (!connectionTo(database).isOpen) throw new Error(`database ${database} not opened`);
    return files.get(database)!;
  }

  function open({ database }: Options) {
    const connection = connectionTo(database);
    if (connection.isEncrypted && !plugin.secret) throw new Error('No Passphrase stored');
    const secret = connection.isEncrypted ? plugin.secret : undefined;
    if (!files.has(database)) files.set(database, new SqliteFile(new Uint8Array(), secret));
    if (!files.get(database)!.opensWith(secret)) throw new Error('file is not a database');
    connection.isOpen = true;
    lastOpened = database;
  }

  function closeAll() {
    for (const file of files.values()) file.close();
    connections.clear();
  }

  const { faults, methods: writeMethods } = sqliteWrites(device, openFile);

  const methods: Record<string, (options: Options) => unknown> = {
    ...writeMethods,
    open,
    isSecretStored: () => ({ result: plugin.secret !== undefined }),
    checkEncryptionSecret: ({ passphrase }) => ({ result: passphrase === plugin.secret }),
    isDatabase: ({ database }) => ({ result: files.has(database) }),
    isDBOpen: ({ database }) => ({ result: connectionTo(database).isOpen }),
    getVersion: (options) => ({ version: openFile(options).value('PRAGMA user_version') }),

    setEncryptionSecret({ passphrase }) {
      closeAll();
      if (plugin.secret) throw new Error('a passphrase has already been set ');
      plugin.secret = passphrase;
      // The secret is kept although the call is rejected.
      for (const [name, file] of files) {
        if (!file.opensWith(undefined)) throw new Error(`State for: ${name}SQLite.db not correct`);
      }
    },

    clearEncryptionSecret() {
      closeAll();
      plugin.secret = undefined;
    },

    createConnection({ database, encrypted, mode }) {
      if (connections.has(database)) throw new Error(`Connection ${database} already exists`);
      connections.set(database, { isEncrypted: encrypted === true && mode === 'secret', isOpen: false });
    },

    checkConnectionsConsistency({ dbNames }) {
      const result = dbNames.length > 0 && String([...dbNames].sort()) === String([...connections.keys()].sort());
      if (!result) closeAll();
      return { result };
    },

    close(options) {
      openFile(options).close();
      connectionTo(options.database).isOpen = false;
    },

    closeConnection({ database }) {
      if (isAndroid) connectionTo(database);
      files.get(database)?.close();
      connections.delete(database);
    },

    /** The plugin opens a file before deleting it, so one that will not open cannot be deleted. */
    deleteDatabase({ database }) {
      open({ database });
      connectionTo(database).isOpen = false;
      files.delete(database);
    },

    query(options) {
      if (!options.values) throw new Error('Must provide an Array of values');
      const file = openFile(options);
      const asksForCipher = plugin.hasCipher && /^\s*PRAGMA cipher_version/i.test(options.statement);
      const rows = asksForCipher
        ? [{ cipher_version: '4.10.0 community' }]
        : file.select(options.statement, options.values);
      const columnRow = isAndroid || rows.length === 0 ? [] : [{ ios_columns: Object.keys(rows[0]!) }];
      return { values: [...columnRow, ...rows] };
    },
  };

  const withMethodInErrors = (name: string) => (options: Options) => {
    try {
      return methods[name]!(options);
    } catch (error) {
      throw new Error(`${name[0]!.toUpperCase()}${name.slice(1)}: ${(error as Error).message}`, { cause: error });
    }
  };

  const plugin = {
    name: 'CapacitorSQLite',
    methods: Object.fromEntries(Object.keys(methods).map((name) => [name, withMethodInErrors(name)])),
    mayHoldANumber: (_methodName: string, { database }: Options) => connections.get(database)?.isEncrypted === true,
    onKill: closeAll,

    /** In the Keychain or Keystore. Unset it to lose the key. */
    secret: undefined as string | undefined,
    /** Unset it for a build in which the system's SQLite took SQLCipher's place. It ignores the key, and says nothing. */
    hasCipher: true,
    get fileNames() {
      return [...files.keys()];
    },
    get statementsWritten() {
      return faults.statementsWritten;
    },

    /** These act on the file that the app opened last, unless another is named. */
    select: (statement: string, values: SqlValue[] = []) => files.get(lastOpened)!.select(statement, values),
    exportFile: (name = lastOpened) => files.get(name)!.close(),
    importFile(name: string, bytes: Uint8Array) {
      plugin.secret ??= randomBytes(16).toString('hex');
      files.set(name, new SqliteFile(bytes, plugin.secret));
      lastOpened = name;
    },
    corrupt: (name = lastOpened) => plugin.importFile(name, randomBytes(4096)),
    setDiskFull(isFull: boolean) {
      faults.freeBytes = isFull ? 0 : Infinity;
    },
    freeRoom: (bytes: number) => void (faults.freeBytes += bytes),

    /** Kills the app just before the nth statement that writes, counted from now. Resolves when the app is gone. */
    killAtStatement: (nth: number) =>
      new Promise<void>((done) => {
        faults.kill = { atStatement: faults.statementsWritten + nth, done };
      }),
  };
  return plugin;
}
