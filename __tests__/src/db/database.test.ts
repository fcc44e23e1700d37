import { createDatabase } from '@/src/db/database';
import { migrate, MIGRATIONS, NewerDatabaseError } from '@/src/db/migrations';
import { loadPreferences, savePreferences } from '@/src/db/preferences';
import { loadReference } from '@/src/db/reference';
import { loadRunningSession, saveSession } from '@/src/db/sessions';
import { openData } from '@/src/state/openData';
import { createPackageWithoutFluid } from '../../support/fixtureSeason';
import { createSession } from '../../support/sessions';
import { createTestDatabase } from '../../support/testDatabase';
import { createTestDevice } from '../../support/testDevice';

async function createDatabaseWithSession() {
  const db = createDatabase((await createTestDatabase()).sql);
  await migrate(db);
  await db.write((sql) => saveSession(sql, createSession()));
  return db;
}

test('the schema rejects a second running session', async () => {
  const db = await createDatabaseWithSession();
  await expect(
    db.write((sql) => saveSession(sql, { ...createSession(), id: 'second' })),
  ).rejects.toThrow(/UNIQUE/);
});

test('a failed transaction does not roll back a concurrent one', async () => {
  const db = await createDatabaseWithSession();
  await Promise.allSettled([
    db.write(async (sql) => {
      await savePreferences(sql, { tempUnit: 'F' });
      throw new Error('Aborted');
    }),
    db.write((sql) => savePreferences(sql, { timeZone: 'utc' })),
  ]);
  expect(await db.read(loadPreferences)).toEqual({ timeZone: 'utc' });
});

describe('migrate', () => {
  const NEXT_MIGRATIONS = [...MIGRATIONS, 'ALTER TABLE sessions ADD COLUMN extra TEXT'];

  test('applies only new steps and keeps stored sessions', async () => {
    const db = await createDatabaseWithSession();
    await migrate(db, NEXT_MIGRATIONS);
    expect(await db.read(loadRunningSession)).toEqual(createSession());
  });

  test('rolls back a step that fails part-way', async () => {
    const db = await createDatabaseWithSession();
    await expect(
      migrate(db, [...MIGRATIONS, 'DELETE FROM sessions; INVALID SQL']),
    ).rejects.toThrow();
    expect(await db.read(loadRunningSession)).toEqual(createSession());
  });

  test('rejects a newer schema without changing its data', async () => {
    const db = await createDatabaseWithSession();
    await migrate(db, NEXT_MIGRATIONS);
    await expect(migrate(db)).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(await db.read(loadRunningSession)).toEqual(createSession());
  });
});

describe('seeding', () => {
  test('is skipped while the version is unchanged', async () => {
    const { services } = await createTestDevice();
    await openData(services);
    const loadPackage = jest.spyOn(services.data, 'load');
    await openData(services);
    expect(loadPackage).not.toHaveBeenCalled();
  });

  test.each([
    'BEGIN',
    'DELETE',
    'INSERT INTO package',
    'INSERT INTO data_sets',
    'INSERT INTO documents',
    'COMMIT',
  ])('a failure at %s keeps the previous data', async (failingStatement) => {
    const device = await createTestDevice();
    const previous = await openData(device.services);
    device.installPackage(createPackageWithoutFluid('iv-generic'));
    device.database.failStatements((statement) => statement.startsWith(failingStatement));

    const { db, reference } = await openData(device.services);
    expect(reference).toEqual(previous.reference);
    expect(await db.read(loadReference)).toEqual(previous.reference);
  });
});
