import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { runExpo } from '../common/subprocess';
import { BUILD_DIR } from '../common/paths';

const PLATFORMS = ['ios', 'android', 'web'];

/** Exports the production bundles, and asserts from their source maps that they hold no dev code. */
export function checkBundles(): void {
  const outputDirectory = path.join(BUILD_DIR, 'bundles');
  runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);

  for (const platform of PLATFORMS) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const sources = fs
      .readdirSync(directory)
      .filter((name) => name.endsWith('.map'))
      .flatMap(
        (name) =>
          (JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')) as { sources: string[] })
            .sources,
      );
    assert.ok(sources.includes('/src/launch.tsx'), `${platform} bundle has no /src/launch.tsx`);
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|__tests__|scripts)\//.test(source)),
      [],
    );
  }
}
