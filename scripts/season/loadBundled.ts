import fs from 'node:fs';
import path from 'node:path';
import type { Reference } from '@/src/domain/dataPackage';
import type { DataSet } from '@/src/domain/dataSet';
import { InputError } from '../common/command';
import { AUTHORITY_IDS, type AuthorityId } from './authorities';
import { loadSeason } from './loadSeason';
import { provisionalCanada } from './provisionalCanada';

const isFor = (authority: AuthorityId, folder: string) =>
  folder.toUpperCase().startsWith(`${authority}-`);

/** Each authority's season from the data folder. Without Canadian files, a provisional set. */
export function loadBundled(dataDir: string): Reference['sets'] {
  const folders = fs
    .readdirSync(dataDir)
    .filter((name) => !name.startsWith('.') && fs.statSync(path.join(dataDir, name)).isDirectory());
  const stray = folders.find(
    (folder) => !AUTHORITY_IDS.some((authority) => isFor(authority, folder)),
  );
  if (stray) throw new InputError(`data/${stray}: a season's folder is named us-… or ca-…`);

  function load(authority: AuthorityId): DataSet | null {
    const [folder, second] = folders.filter((name) => isFor(authority, name));
    if (!folder) return null;
    if (second)
      throw new InputError(
        `data: ${folder} and ${second} are both ${authority} seasons. Keep one.`,
      );
    const set = loadSeason(path.join(dataDir, folder));
    if (set.edition.authorityId !== authority) {
      throw new InputError(
        `${folder}/season.json: authority: "${set.edition.authorityId}" does not match the folder's name`,
      );
    }
    return set;
  }

  const us = load('US');
  if (!us) throw new InputError('data: there is no us-… folder');
  return [us, load('CA') ?? provisionalCanada(us)];
}
