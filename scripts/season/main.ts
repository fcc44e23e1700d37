import { findSet } from '@/src/domain/dataPackage';
import { InputError, runCommand } from '../common/command';
import { DATA_DIR, userPath } from '../common/paths';
import { plainText } from '../common/plainText';
import { describeDifferences } from './compare/report';
import { loadBundled } from './loadBundled';
import { loadSeason } from './loadSeason';

runCommand(() => {
  const [folder, ...extra] = process.argv.slice(2);
  if (!folder || extra.length > 0) throw new InputError('Usage: npm run season -- FOLDER');
  const season = loadSeason(userPath(folder));
  const sets = loadBundled(DATA_DIR);
  const bundled = findSet({ sets }, season.edition.authorityId) ?? sets[0];
  console.log(plainText(describeDifferences(bundled, season)));
});
