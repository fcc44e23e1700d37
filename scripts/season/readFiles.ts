import fs from 'node:fs';
import path from 'node:path';
import { mapValues } from 'es-toolkit';
import type { z } from 'zod';
import { InputError } from '../common/command';
import { readJson } from '../common/files';
import { describeIssue } from '../common/issues';
import { readSheet, surplusCells, type Sheet } from '../common/sheet';
import { faultAt, type Fault } from './fault';
import { CSV_FILES, SEASON_JSON, type DraftFiles, type SeasonInfo } from './schema';

interface FileSchema {
  name: string;
  required: boolean;
  columns: Record<string, z.ZodType>;
}

const INFO_FILE = 'season.json';

/** Reads all that can be read of a season's folder, and notes each cell that cannot. */
export function readSeasonFiles(folder: string) {
  const faults: Fault[] = [];
  const present = fs.readdirSync(folder);
  const locate = (name: string) => present.find((entry) => entry.toLowerCase() === name);

  function attempt<T>(name: string, read: (file: string) => T): T | undefined {
    try {
      return read(path.join(folder, locate(name) ?? name));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      faults.push({ file: name, message: error.message });
      return undefined;
    }
  }

  const info = attempt(INFO_FILE, (file) => readInfo(file, faults));
  const files = mapValues(CSV_FILES, (schema: FileSchema) => {
    const wanted = schema.required || locate(schema.name);
    const rows = wanted ? attempt(schema.name, (file) => readRows(file, schema, faults)) : [];
    return { name: schema.name, rows: rows ?? [] };
  }) as DraftFiles;
  const complete = faults.every(({ file, line }) => line !== undefined || file === INFO_FILE);

  // A misspelt optional file would otherwise be passed over, and its figures with it.
  const known = Object.values(CSV_FILES).map(({ name }) => locate(name));
  for (const file of present.filter(
    (name) => /^[^.].*\.csv$/i.test(name) && !known.includes(name),
  )) {
    faults.push({ file, message: 'this is not the name of a season file' });
  }
  return { info, files, faults, complete };
}

function readInfo(file: string, faults: Fault[]): SeasonInfo | undefined {
  const { data, error } = SEASON_JSON.safeParse(readJson(file));
  for (const issue of error?.issues ?? [])
    faults.push({ file: INFO_FILE, message: describeIssue(issue) });
  return data;
}

function headerFaults({ header, columns }: Sheet, schema: FileSchema): Fault[] {
  const unknown = header.cells.filter((cell, at) => cell.trim() && !columns[at]);
  const missing = Object.entries(schema.columns).filter(
    ([column, cell]) => !columns.includes(column) && !cell.safeParse(undefined).success,
  );
  return [
    ...unknown.map((cell) => faultAt(schema, header, cell.trim(), 'unknown column')),
    ...missing.map(([column]) => faultAt(schema, header, column, 'the column is missing')),
  ];
}

function readRows(file: string, schema: FileSchema, faults: Fault[]) {
  const sheet = readSheet(file, Object.keys(schema.columns));
  faults.push(...headerFaults(sheet, schema));

  return sheet.rows.map((row) => {
    if (surplusCells(sheet, row).length > 0) {
      faults.push(
        faultAt(
          schema,
          row,
          String(sheet.columns.length + 1),
          'the row has more cells than the header',
        ),
      );
    }
    const values: Record<string, unknown> = {};
    for (const [column, cell] of Object.entries(schema.columns)) {
      const at = sheet.columns.indexOf(column);
      if (at < 0) continue;
      const { data, error } = cell.safeParse(row.cells[at]?.trim() ?? '');
      if (error?.issues[0]) faults.push(faultAt(schema, row, column, error.issues[0].message));
      values[column] = data;
    }
    return { ...values, line: row.line };
  });
}
