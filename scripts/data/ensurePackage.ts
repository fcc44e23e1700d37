import fs from 'node:fs';
import path from 'node:path';
import type { DataPackage } from '@/src/domain/dataPackage';
import { DATA_DIR, GENERATED_DIR, ROOT, userPath } from '../common/paths';
import { digest } from './digest';
import type { OperatorConfig } from './operatorFile';
import { PACKAGE_FILE, writePackage } from './writePackage';

export interface BuildInputs {
  dataDir: string;
  outDir: string;
  operatorFile: string | null;
}

const STAMP_FILE = 'stamp';
const BUILD_CODE = [
  'scripts/common',
  'scripts/data',
  'scripts/documents',
  'scripts/season',
  'src/domain',
  'constants',
  'package-lock.json',
];

export function projectInputs(): BuildInputs {
  const operatorFile = process.env.WINGCLOCK_OPERATOR;
  return {
    dataDir: DATA_DIR,
    outDir: GENERATED_DIR,
    operatorFile: operatorFile ? userPath(operatorFile) : null,
  };
}

/** The name and the content of each file at or under a path. */
function* contentsOf(entry: string): Generator<string | Buffer> {
  if (fs.statSync(entry).isDirectory()) {
    for (const name of fs.readdirSync(entry).sort()) yield* contentsOf(path.join(entry, name));
  } else {
    yield* [entry, fs.readFileSync(entry)];
  }
}

function fingerprint(dataDir: string, operator: OperatorConfig | null): string {
  const documents = operator?.documents.map(({ file }) => file) ?? [];
  const entries = [dataDir, ...documents, ...BUILD_CODE.map((entry) => path.join(ROOT, entry))];
  return digest([JSON.stringify(operator), ...entries.flatMap((entry) => [...contentsOf(entry)])]);
}

/**
 * The data package, rebuilt first if anything that goes into it has changed. The schema and PDF
 * libraries are imported only when needed, which keeps the usual run short.
 */
export async function ensurePackage({
  dataDir,
  outDir,
  operatorFile,
}: BuildInputs): Promise<DataPackage> {
  const operator = operatorFile
    ? (await import('./operatorFile')).readOperatorFile(operatorFile)
    : null;
  const inputs = fingerprint(dataDir, operator);
  const stampFile = path.join(outDir, STAMP_FILE);
  const stamp = () =>
    [inputs, ...fs.readdirSync(outDir).filter((name) => name !== STAMP_FILE)].join('\n');

  if (!fs.existsSync(stampFile) || fs.readFileSync(stampFile, 'utf8') !== stamp()) {
    const built = await (await import('./buildPackage')).buildPackage(dataDir, operator);
    fs.rmSync(stampFile, { force: true });
    writePackage(outDir, built);
    fs.writeFileSync(stampFile, stamp());
  }
  return JSON.parse(fs.readFileSync(path.join(outDir, PACKAGE_FILE), 'utf8')) as DataPackage;
}
