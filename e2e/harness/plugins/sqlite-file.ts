import initSqlJs, { type Database, type SqlValue } from 'sql.js';

const SQL = await initSqlJs();

/** One database file of the phone, in real SQLite. Encryption is only a note of the secret that opens the file. */
export class SqliteFile {
  private database?: Database;

  constructor(
    private bytes: Uint8Array,
    readonly secret: string | undefined,
  ) {}

  get connection() {
    if (!this.database) {
      this.database = new SQL.Database(this.bytes.slice());
      this.database.run('PRAGMA foreign_keys = ON');
    }
    return this.database;
  }

  opensWith(secret: string | undefined) {
    try {
      this.select('SELECT count(*) FROM sqlite_master');
      return secret === this.secret;
    } catch {
      return false;
    }
  }

  select(statement: string, values: SqlValue[] = []) {
    const query = this.connection.prepare(statement, values);
    const rows = [];
    while (query.step()) rows.push(query.getAsObject());
    query.free();
    return rows;
  }

  /** The first column of the first row. */
  value(statement: string) {
    return Object.values(this.select(statement)[0]!)[0] as number;
  }

  /** Gives the file's bytes. A transaction that is still open is lost, as it is when a process ends. */
  close() {
    if (this.database) {
      this.bytes = this.database.export();
      this.database.close();
      this.database = undefined;
    }
    return this.bytes;
  }
}
