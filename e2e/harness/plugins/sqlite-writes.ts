import type { SqlValue } from 'sql.js';
import type { Device, Options } from '../plugin';
import type { SqliteFile } from './sqlite-file';

/** A few pages, and their copies in the journal. */
const STATEMENT_BYTES = 24 * 1024;

/** The SQLite plugin's ways of writing, and the faults that can meet a write. */
export function sqliteWrites(device: Device, openFile: (options: Options) => SqliteFile) {
  const faults = {
    freeBytes: Infinity,
    statementsWritten: 0,
    kill: undefined as { atStatement: number; done: (killed: Promise<void>) => void } | undefined,
  };

  function countStatement(statement: string) {
    if (/^\s*(SELECT|PRAGMA [^=]*$)/i.test(statement)) return;
    if (faults.freeBytes < STATEMENT_BYTES) throw new Error('database or disk is full');
    faults.freeBytes -= STATEMENT_BYTES;
    faults.statementsWritten += 1;
    if (faults.kill?.atStatement !== faults.statementsWritten) return;
    faults.kill.done(device.killNow());
    throw new Error('killed');
  }

  /** Runs the first statement of the text, and ignores the rest, as a compiled statement does. */
  function runOne(file: SqliteFile, statement: string, values: SqlValue[] | undefined) {
    if (!values) throw new Error('Must provide an Array of values');
    countStatement(statement);
    file.connection.run(statement, values);
  }

  function write(options: Options, statements: (file: SqliteFile) => void) {
    const file = openFile(options);
    const { connection } = file;
    const { transaction = true } = options;
    const before = file.value('SELECT total_changes()');
    if (transaction) connection.run('BEGIN');
    try {
      statements(file);
      if (transaction) connection.run('COMMIT');
    } catch (error) {
      // After a kill the connection is another one, and the transaction is gone already.
      if (transaction && file.connection === connection) connection.run('ROLLBACK');
      throw error;
    }
    const changes = file.value('SELECT total_changes()') - before;
    return { changes: { changes, lastId: file.value('SELECT last_insert_rowid()'), values: [] } };
  }

  function executeScript(file: SqliteFile, script: string) {
    if (device.platform === 'ios') {
      for (const statement of file.connection.iterateStatements(script)) {
        countStatement(statement.getSQL());
        statement.run();
      }
      return;
    }
    // Android splits only where a semicolon ends a line, so a second statement on one line is silently dropped.
    for (const statement of script.split(/;\n(?!\s*END\b)/i)) if (statement.trim()) runOne(file, statement, []);
  }

  const command = (sql: string) => (options: Options) => {
    openFile(options).connection.run(sql);
    return { changes: { changes: 0 } };
  };

  const methods = {
    run: (options: Options) => write(options, (file) => runOne(file, options.statement, options.values)),
    execute: (options: Options) => write(options, (file) => executeScript(file, options.statements)),
    executeSet: (options: Options) =>
      write(options, (file) => {
        if (options.set.length === 0) throw new Error('Must provide a non-empty set of SQL statements');
        for (const { statement, values } of options.set) {
          for (const row of Array.isArray(values?.[0]) ? values : [values]) runOne(file, statement, row);
        }
      }),
    beginTransaction: command('BEGIN'),
    commitTransaction: command('COMMIT'),
    rollbackTransaction: command('ROLLBACK'),
  };
  return { faults, methods };
}
