import fs from 'node:fs';
import path from 'node:path';
import type { BuiltPackage } from './buildPackage';

export const PACKAGE_FILE = 'data-package.json';

/** What an entry point imports. The package is a chunk of its own, loaded only to seed. */
const entryModule = ({ data, files }: BuiltPackage) => `// Made by \`npm run data\`.
import type { DataPackage } from '@/src/domain/dataPackage';

export const bundledData = {
  version: '${data.version}',
  load: async () => (await import('./${PACKAGE_FILE}')).default as unknown as DataPackage,
};

export const pdfAssets: Record<string, number | string> = {
${[...files.keys()].map((file) => `  '${file}': require('./${file}'),`).join('\n')}
};
`;

/** Leaves the folder holding this package and nothing of any earlier one. */
export function writePackage(outDir: string, built: BuiltPackage): void {
  const contents = new Map<string, string | Buffer>([
    ...built.files,
    [PACKAGE_FILE, JSON.stringify(built.data)],
    ['index.ts', entryModule(built)],
  ]);
  fs.mkdirSync(outDir, { recursive: true });
  for (const [name, content] of contents) {
    // By renaming, so that a running dev server or lookup never reads half a file.
    const draft = path.join(outDir, `${process.pid}.draft`);
    fs.writeFileSync(draft, content);
    fs.renameSync(draft, path.join(outDir, name));
  }
  for (const name of fs.readdirSync(outDir)) {
    if (name.endsWith('.pdf') && !contents.has(name))
      fs.rmSync(path.join(outDir, name), { force: true });
  }
}
