import { seasonHasEnded, type Edition } from '../dataSet';
import type { Provenance } from './session';

export function createProvenance(edition: Edition, dataVersion: string, now: number): Provenance {
  const { authorityId, name, agency, season, derivedFrom } = edition;
  const seasonEnded = seasonHasEnded(edition, now);
  return { authorityId, name, agency, season, derivedFrom, dataVersion, seasonEnded };
}
