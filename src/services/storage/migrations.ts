/** Step N takes the database from version N to N + 1. A released step never changes: add another. */
export const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE court_cases (id TEXT PRIMARY KEY NOT NULL, sealed TEXT NOT NULL)',
    'CREATE TABLE hearing_changes (id TEXT PRIMARY KEY NOT NULL, sealed TEXT NOT NULL)',
    'CREATE TABLE stored_values (name TEXT PRIMARY KEY NOT NULL, sealed TEXT NOT NULL)',
    `CREATE TABLE article_cache (
      id TEXT PRIMARY KEY NOT NULL, revision TEXT NOT NULL, slug TEXT NOT NULL, language TEXT NOT NULL,
      fetched_at TEXT NOT NULL, card TEXT NOT NULL, words TEXT NOT NULL, json TEXT NOT NULL
    )`,
    'CREATE INDEX article_cache_by_revision ON article_cache (revision)',
    'CREATE INDEX article_cache_by_slug ON article_cache (slug)',
  ],
];
