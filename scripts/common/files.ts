import fs from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { InputError } from './command';

const MAX_MEGABYTES = 50;

/** UTF-8, or what its byte order mark says. */
export function readText(file: string): string {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats) throw new InputError('there is no such file');
  if (stats.isDirectory()) throw new InputError('this is a folder, not a file');
  if (stats.size > MAX_MEGABYTES * 1e6)
    throw new InputError(`the file is over ${MAX_MEGABYTES} MB`);
  return legacyHookDecode(fs.readFileSync(file), 'utf-8');
}

export function readJson(file: string): unknown {
  const text = readText(file);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`not valid JSON (${(error as Error).message.replace(/\s+/g, ' ')})`);
  }
}
