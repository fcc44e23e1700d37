/** A phone runs one instance of the app, so the database needs no lock. */
export const acquireDatabaseLock = (_name: string): Promise<void> => Promise.resolve();
