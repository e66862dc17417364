export type SqlValue = string | number | null;

export interface Statement {
  statement: string;
  values: SqlValue[];
}

/** What differs between the phone's encrypted SQLite and the browser's plain one. */
export interface SqlitePlatform {
  encrypted: boolean;
  /** Readies the engine, and says whether it has its key. */
  findKey(): Promise<boolean>;
  makeKey(): Promise<void>;
  /** Makes the last write survive a restart. */
  persist(database: string): Promise<void>;
  forgetKey(): Promise<void>;
  /** Protects private text that the engine itself would store in the clear. */
  seal(text: string): Promise<string>;
  unseal(sealed: string): Promise<string>;
}
