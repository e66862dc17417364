import { sql } from 'drizzle-orm';
import type { Database } from '../interfaces/core';

/** Every row of every table, each as "table (values)", so that a test also covers tables added later. */
export async function everyRow(db: Database): Promise<string[]> {
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const found = [];
  for (const { tablename } of tables) {
    const { rows } = await db.execute(sql`select t::text as line from ${sql.identifier(String(tablename))} t`);
    found.push(...rows.map(({ line }) => `${tablename} ${line}`));
  }
  return found.sort();
}

export const mentioning = (lines: string[], marks: string[]) =>
  lines.filter((line) => marks.some((mark) => line.includes(mark)));
