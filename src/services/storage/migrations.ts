/** The rows of the first version's tables, in the columns of `records`. */
export const FIRST_VERSION_RECORDS = `SELECT 'courtCase' AS kind, id, 1 AS version, sealed AS body, rowid AS rowid FROM court_cases
  UNION ALL SELECT 'hearingChange', id, 1, sealed, rowid FROM hearing_changes
  UNION ALL SELECT name, '', 1, sealed, rowid FROM stored_values`;

export const LAST_DAY = "'9999-12-31'";

const field = (path: string) => `json_extract(body, '$.${path}')`;
// An index cannot go through a list. A case with more dates than these, or with one set aside, is needed at once.
const CASE_DATES = ['hearings[0]', 'hearings[1]', 'record.deadlines[0]', 'record.deadlines[1]'];
const IS_PLAIN_CASE = `version = 2 AND ${field('hearings[2]')} IS NULL AND ${field('record.deadlines[2]')} IS NULL
  AND ${field('hearings[0].choice')} IS NOT 'muted' AND ${field('hearings[1].choice')} IS NOT 'muted'`;

/**
 * Orders the records by when the first screen needs them: a case's earliest day, or that of a person's open date;
 * `done` for a date that is done or a change that was seen; and empty for all else. That takes in what SQLite cannot
 * read, which is a damaged record or the demo's encrypted ones. It is part of step 4, so a change needs a new step.
 */
export const NEEDED_BY = `CASE WHEN NOT json_valid(body) THEN ''
  WHEN kind = 'ownDate' THEN iif(${field('doneAt')} IS NULL, ifnull(${field('day')}, ''), 'done')
  WHEN kind = 'hearingChange' AND ${field('seen')} THEN 'done'
  WHEN kind = 'courtCase' AND ${IS_PLAIN_CASE}
    THEN min(${CASE_DATES.map((date) => `ifnull(${field(`${date}.day`)}, ${LAST_DAY})`).join(', ')})
  ELSE '' END`;

/**
 * Step N takes the tables from version N to N + 1. A released step never changes. A new kind of record needs no step,
 * and neither does a new shape: see `RecordKind`.
 */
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
  [
    `CREATE TABLE records (
      kind TEXT NOT NULL, id TEXT NOT NULL, version INTEGER NOT NULL, body TEXT NOT NULL, PRIMARY KEY (kind, id)
    )`,
    `INSERT INTO records SELECT kind, id, version, body FROM (${FIRST_VERSION_RECORDS}) ORDER BY rowid`,
    'DROP TABLE court_cases',
    'DROP TABLE hearing_changes',
    'DROP TABLE stored_values',
  ],
  [
    `CREATE INDEX records_by_need ON records (CASE WHEN kind = 'ownDate' AND json_valid(body)
  THEN iif(json_extract(body, '$.doneAt') IS NULL, ifnull(json_extract(body, '$.day'), ''), 'done') ELSE '' END)`,
  ],
  ['DROP INDEX records_by_need', `CREATE INDEX records_by_need ON records (kind, ${NEEDED_BY})`],
];
