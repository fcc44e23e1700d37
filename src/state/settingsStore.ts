import { createStore } from 'zustand/vanilla';
import { savePreferences } from '@/src/db/preferences';
import { findSet, type Reference } from '@/src/domain/dataPackage';
import type { DataSet } from '@/src/domain/dataSet';
import { DEFAULT_SETTINGS, type Settings } from '@/src/domain/settings';
import type { Storage } from './storage';

interface SettingsState {
  settings: Settings;
  /** The chosen authority's figures. */
  dataSet: DataSet;
  change: (change: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore(
  storage: Storage,
  reference: Reference,
  stored: Partial<Settings>,
) {
  let saved = stored;
  const unsaved = new Set<Partial<Settings>>();

  function current() {
    const chosen = [...unsaved].reduce((all, change) => ({ ...all, ...change }), saved);
    const wanted = { ...DEFAULT_SETTINGS, ...chosen, ...reference.operator.presets };
    const dataSet = findSet(reference, wanted.authorityId) ?? reference.sets[0];
    return { settings: { ...wanted, authorityId: dataSet.edition.authorityId }, dataSet };
  }

  return createStore<SettingsState>((set) => ({
    ...current(),
    // Shown at once, and taken back if it cannot be stored.
    change: async (change) => {
      unsaved.add(change);
      set(current());
      const stuck = await storage.save((sql) => savePreferences(sql, change));
      unsaved.delete(change);
      if (stuck) saved = { ...saved, ...change };
      else set(current());
    },
  }));
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
