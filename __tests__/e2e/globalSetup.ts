import path from 'node:path';
import { ROOT } from '@/scripts/common/paths';
import { buildDataPackage, buildDevEntry, buildWebApp } from '@/scripts/web/buildWebApp';
import { BUILD_DIRECTORIES } from './builds';

/** The operator build comes first, so that generated/ is left without an operator. */
export default async function buildApps() {
  buildDataPackage(path.join(ROOT, 'dev/example-operator/operator.json'));
  await buildWebApp(BUILD_DIRECTORIES.operator);
  buildDataPackage();
  await buildWebApp(BUILD_DIRECTORIES.production);
  buildDevEntry(BUILD_DIRECTORIES.dev);
}
