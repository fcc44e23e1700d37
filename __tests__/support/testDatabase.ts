import initSqlJs from 'sql.js';
import type { Sql, SqlValue } from '@/src/db/database';

const sqlJsModule = initSqlJs();

/** An in-memory SQLite database whose statements can be made to fail. */
export async function createTestDatabase() {
  const connection = new (await sqlJsModule).Database();
  let shouldFail = (_statement: string) => false;

  function queryRows<Row>(statement: string, values: SqlValue[] = []): Row[] {
    const prepared = connection.prepare(statement, values);
    const rows: Row[] = [];
    try {
      while (prepared.step()) rows.push(prepared.getAsObject() as Row);
    } finally {
      prepared.free();
    }
    return rows;
  }

  async function execute<T>(statement: string, run: () => T): Promise<T> {
    if (shouldFail(statement)) throw new Error('SQLITE_FULL: database or disk is full');
    return run();
  }

  const sql: Sql = {
    exec: (statement) => execute(statement, () => void connection.exec(statement)),
    run: (statement, values) => execute(statement, () => void queryRows(statement, values)),
    all: (statement, values) => execute(statement, () => queryRows(statement, values)),
  };

  return {
    sql,
    queryRows,
    close: () => connection.close(),
    failStatements(predicate: (statement: string) => boolean) {
      shouldFail = predicate;
    },
    failWrites() {
      shouldFail = (statement) => /^\s*(INSERT|REPLACE|DELETE)/.test(statement);
    },
    clearFailures() {
      shouldFail = () => false;
    },
  };
}
