import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/src/db/database';
import { acquireDatabaseLock } from './databaseLock';

const DATABASE_NAME = 'wingclock.db';

export async function openDatabase(): Promise<Sql> {
  await acquireDatabaseLock(DATABASE_NAME);
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (statements) => connection.execAsync(statements),
    run: async (statement, values) => {
      await connection.runAsync(statement, values);
    },
    all: (statement, values = []) => connection.getAllAsync(statement, values),
  };
}
