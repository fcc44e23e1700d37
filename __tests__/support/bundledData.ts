import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { DATA_DIR, GENERATED_DIR } from '@/scripts/common/paths';
import type { Answer } from '@/src/domain/answer';
import type { DataPackage } from '@/src/domain/dataPackage';
import type { Query } from '@/src/domain/lookup';
import { fromCelsius } from '@/src/domain/temperature';

export const US_SEASON_DIRECTORY = path.join(DATA_DIR, 'us-2026-27');

export const readPackage = (directory: string): DataPackage =>
  JSON.parse(fs.readFileSync(path.join(directory, 'data-package.json'), 'utf8'));

export const bundledPackage = readPackage(GENERATED_DIR);
export const usSet = bundledPackage.sets[0];
export const canadianSet = bundledPackage.sets[1]!;

/** Parses a source file without the data build's code, for use as an independent oracle. */
export function readSourceCsv(fileName: string) {
  const text = fs.readFileSync(path.join(US_SEASON_DIRECTORY, fileName), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

export type QueryOverrides = Partial<Omit<Query, 'oat' | 'lout'>> & {
  oatC?: number;
  loutC?: number;
};

/** Defaults to generic Type IV, 100/0, at −5 °C in light snow. */
export const createQuery = ({ oatC = -5, loutC, ...overrides }: QueryOverrides = {}): Query => ({
  tableType: 'standard',
  fluidId: 'iv-generic',
  dilution: '100/0',
  variant: null,
  condition: 'light_snow',
  rotationKt: null,
  oat: fromCelsius(oatC),
  lout: loutC === undefined ? null : fromCelsius(loutC),
  ...overrides,
});

/** `45-95` for a time, otherwise the kind of answer. */
export const summarizeAnswer = (answer: Answer) =>
  answer.kind === 'time' ? `${answer.lower}-${answer.upper}` : answer.kind;
