import type { FluidChoice } from '@/src/domain/form/form';
import type { Settings } from '@/src/domain/settings';
import type { Sql } from './database';

/** Only what the crew has changed is stored. */
export type Preferences = Partial<
  Settings & { fluidChoice: FluidChoice; alertsBannerSeen: boolean }
>;

export async function loadPreferences(sql: Sql): Promise<Preferences> {
  const rows = await sql.all<{ name: string; json: string }>('SELECT * FROM preferences');
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

export async function savePreferences(sql: Sql, preferences: Preferences): Promise<void> {
  for (const [name, value] of Object.entries(preferences)) {
    await sql.run('REPLACE INTO preferences VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}
