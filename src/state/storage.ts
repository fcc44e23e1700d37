import { createStore } from 'zustand/vanilla';
import type { Database, Sql } from '@/src/db/database';

/** The database as the stores use it: a write that fails is reported, never thrown. */
export function createStorage(db: Database) {
  const failure = createStore<{ failed: boolean; dismiss: () => void }>((set) => ({
    failed: false,
    dismiss: () => set({ failed: false }),
  }));

  /** For a caller that shows the failure itself, or that the crew did not ask for. */
  const trySave = (work: (sql: Sql) => Promise<void>) =>
    db.write(work).then(
      () => true,
      () => false,
    );

  /** Resolves to whether it was stored, and raises the app's notice if not. */
  async function save(work: (sql: Sql) => Promise<void>): Promise<boolean> {
    const saved = await trySave(work);
    if (!saved) failure.setState({ failed: true });
    return saved;
  }

  return { read: <T>(work: (sql: Sql) => Promise<T>) => db.read(work), save, trySave, failure };
}

export type Storage = ReturnType<typeof createStorage>;
