import { createDatabase, DatabaseInUseError, type Database } from '@/src/db/database';
import { migrate, NewerDatabaseError } from '@/src/db/migrations';
import { loadPreferences } from '@/src/db/preferences';
import { loadReference, seed } from '@/src/db/reference';
import { loadRunningSession } from '@/src/db/sessions';
import type { Reference } from '@/src/domain/dataPackage';
import type { BundledData, Services } from './services';

export type LaunchFailure = 'in-use' | 'newer-database' | 'cannot-open' | 'no-data';

class NoDataError extends Error {}

export function launchFailureOf(error: unknown): LaunchFailure {
  if (error instanceof DatabaseInUseError) return 'in-use';
  if (error instanceof NewerDatabaseError) return 'newer-database';
  return error instanceof NoDataError ? 'no-data' : 'cannot-open';
}

/** Seeds if the bundled version is not the stored one. If that fails, the stored one carries on. */
async function currentReference(db: Database, data: BundledData): Promise<Reference> {
  const stored = await db.read(loadReference);
  if (stored?.version === data.version) return stored;
  const seeded = await db
    .write(async (sql) => {
      await seed(sql, await data.load());
      return loadReference(sql);
    })
    .catch(() => stored);
  if (!seeded) throw new NoDataError();
  return seeded;
}

/** Opens the database, brings it up to date, and reads what the first screen needs. */
export async function openData(services: Pick<Services, 'openDatabase' | 'data'>) {
  const db = createDatabase(await services.openDatabase());
  await migrate(db);
  const reference = await currentReference(db, services.data);
  const [preferences, running] = await db.read((sql) =>
    Promise.all([loadPreferences(sql), loadRunningSession(sql)]),
  );
  return { db, reference, preferences, running };
}
