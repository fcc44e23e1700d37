import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from '@/src/db/database';
import { acquireDatabaseLock } from './databaseLock';

const DATABASE_NAME = 'wingclock.db';

// Reused by a retried launch: on Android, collecting a second handle closes the shared connection.
let cachedConnection: SQLiteDatabase | undefined;

export async function openDatabase(): Promise<Sql> {
  await acquireDatabaseLock(DATABASE_NAME);
  cachedConnection ??= await openDatabaseAsync(DATABASE_NAME);
  const connection = cachedConnection;
  return {
    exec: (statements) => connection.execAsync(statements),
    run: async (statement, values) => {
      await connection.runAsync(statement, values);
    },
    all: (statement, values = []) => connection.getAllAsync(statement, values),
  };
}
