import type { Database } from './database';

/** Step N takes the schema to version N. A released step is never edited: add the next. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    applied_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    running INTEGER NOT NULL,
    json TEXT NOT NULL
  );
  CREATE UNIQUE INDEX one_running_session ON sessions (running) WHERE running = 1;
  CREATE INDEX sessions_by_start ON sessions (running, applied_at, created_at, id);
  CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL);

  CREATE TABLE package (version TEXT NOT NULL, operator TEXT NOT NULL);
  CREATE TABLE data_sets (authority_id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE documents (id TEXT PRIMARY KEY, json TEXT NOT NULL, page_texts TEXT NOT NULL);
  `,
];

export class NewerDatabaseError extends Error {}

export async function migrate(db: Database, steps = MIGRATIONS): Promise<void> {
  const [row] = await db.read((sql) => sql.all<{ user_version: number }>('PRAGMA user_version'));
  const version = row?.user_version ?? 0;
  if (version > steps.length) throw new NewerDatabaseError(`Schema version ${version}`);
  if (version === steps.length) return;
  await db.write((sql) =>
    sql.exec([...steps.slice(version), `PRAGMA user_version = ${steps.length}`].join(';')),
  );
}
