import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '@/scripts/common/paths';

export type FileMap = Record<string, string>;

const tempRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'wingclock-test-'));
afterAll(() => fs.rmSync(tempRoot, { recursive: true }));

/** Writes `files`, keyed by relative path, to a new temporary directory and returns its path. */
export function writeTempFiles(files: Record<string, string | Buffer> = {}): string {
  const directory = fs.mkdtempSync(path.join(tempRoot, 'files-'));
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    fs.writeFileSync(path.join(directory, name), content);
  }
  return directory;
}

export const readTextFiles = (directory: string): FileMap =>
  Object.fromEntries(
    fs
      .readdirSync(directory)
      .map((name) => [name, fs.readFileSync(path.join(directory, name), 'utf8')]),
  );

/** Runs a TypeScript entry point in its own process, as the npm scripts do. */
export const runScript = (script: string, ...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: 1e8,
    env: { ...process.env, INIT_CWD: ROOT, WINGCLOCK_OPERATOR: '' },
  });
