import fs from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { runExpo } from '../common/expo';
import { ensurePackage, projectInputs } from '../data/ensurePackage';

const MAX_PRECACHED_FILE_BYTES = 200e6;

interface WebBuildOptions {
  outputDirectory: string;
  /** `.` for the production entry, `dev` for the dev entry. */
  projectDirectory?: string;
  /** Defaults to WINGCLOCK_OPERATOR. Null builds for no operator. */
  operatorFile?: string | null;
}

function copyPdfImageDecoders(outputDirectory: string): void {
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  fs.cpSync(path.join(packageDirectory, 'wasm'), path.join(outputDirectory, 'pdfjs'), {
    recursive: true,
    filter: (source) => !source.endsWith('.js'),
  });
}

async function addServiceWorker(outputDirectory: string): Promise<void> {
  const indexFile = path.join(outputDirectory, 'index.html');
  const metaTag = '<meta name="service-worker" content="/sw.js" />';
  fs.writeFileSync(
    indexFile,
    fs.readFileSync(indexFile, 'utf8').replace('</head>', `${metaTag}</head>`),
  );

  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'sw.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, under which Expo exports SQLite's WebAssembly file.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    importScripts: ['/notification-click.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means that a file was not precached, and would be missing offline.
  if (warnings.length > 0) throw new Error(`generateSW: ${warnings.join('; ')}`);
}

export async function buildWebApp({
  outputDirectory,
  projectDirectory = '.',
  operatorFile = projectInputs().operatorFile,
}: WebBuildOptions): Promise<void> {
  await ensurePackage({ ...projectInputs(), operatorFile });
  runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, projectDirectory]);
  copyPdfImageDecoders(outputDirectory);
  await addServiceWorker(outputDirectory);
}
