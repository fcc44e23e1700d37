import path from 'node:path';
import type { DataPackage } from '@/src/domain/dataPackage';
import { bundledPackage, usSet } from './bundledData';
import { runScript } from './files';

/** A fictitious Canadian season with no adjusted, allowance or visibility file. */
export const FIXTURE_SEASON_DIRECTORY = path.join(__dirname, '../fixtures/ca-fictitious');

/** Loads the season in a separate process: the data build needs Node's globals, not a phone's. */
export function createFixturePackage(): DataPackage {
  const { stdout } = runScript(
    '__tests__/support/commands/printSeason.ts',
    FIXTURE_SEASON_DIRECTORY,
  );
  return { ...bundledPackage, version: 'fixture', sets: [JSON.parse(stdout)], documents: [] };
}

/** The bundled package as a later data version that no longer has `fluidId`. */
export const createPackageWithoutFluid = (fluidId: string): DataPackage => ({
  ...bundledPackage,
  version: 'next-version',
  sets: [{ ...usSet, fluids: usSet.fluids.filter(({ id }) => id !== fluidId) }],
});
