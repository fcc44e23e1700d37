import { createSerialQueue } from './serial';

export type SqlValue = string | number | null;

/** An open SQLite connection. */
export interface Sql {
  /** Runs one or more statements that take no values. */
  exec(statements: string): Promise<void>;
  run(statement: string, values: SqlValue[]): Promise<void>;
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Everything that `work` writes is stored, or nothing is. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

/** Another instance of the app holds the database. */
export class DatabaseInUseError extends Error {}

/** Reads queue behind writes too: on one connection they would see what is not yet committed. */
export function createDatabase(sql: Sql): Database {
  const enqueue = createSerialQueue();
  return {
    read: (work) => enqueue(() => work(sql)),
    write: (work) =>
      enqueue(async () => {
        await sql.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(sql);
          await sql.exec('COMMIT');
          return result;
        } catch (error) {
          // After some errors, a full disk among them, SQLite has already rolled back.
          await sql.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** The JSON in the `json` column of each row. Only this app writes it, so it is not checked. */
export async function selectJson<T>(
  sql: Sql,
  statement: string,
  values?: SqlValue[],
): Promise<T[]> {
  const rows = await sql.all<{ json: string }>(statement, values);
  return rows.map(({ json }) => JSON.parse(json) as T);
}
