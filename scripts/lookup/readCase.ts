import { allowedRange } from '@/constants/calculator';
import { REPORT_PROBLEMS } from '@/constants/report';
import { CONDITIONS } from '@/src/domain/conditions';
import { findSet, type Reference } from '@/src/domain/dataPackage';
import { variantsOf, type DataSet, type Fluid } from '@/src/domain/dataSet';
import type { Typed } from '@/src/domain/decimal';
import { DILUTIONS, parseRotation, VARIANTS } from '@/src/domain/fluids';
import { readReport } from '@/src/domain/metar/read';
import { TABLE_TYPES } from '@/src/domain/tables';
import { parseLout, parseOat, TEMP_UNITS, type TempUnit } from '@/src/domain/temperature';
import { DAYLIGHTS, parseVisibility } from '@/src/domain/visibility';
import { createNameMatcher } from '../common/sheet';

export const CASE_COLUMNS = [
  'authority',
  'table_type',
  'fluid',
  'dilution',
  'variant',
  'oat',
  'unit',
  'condition',
  'lout_c',
  'rotation_kt',
  'visibility',
  'daylight',
  'metar',
  'expect',
] as const;

export type CaseColumn = (typeof CASE_COLUMNS)[number];

/** A row's trimmed text in a column: empty if the file has no such column. */
export type CaseCells = (column: CaseColumn) => string;

const choice = <T extends string>(names: readonly T[], expected = names.join(' or ')) => ({
  find: createNameMatcher(names),
  expected,
});

const TABLE_TYPE = choice(TABLE_TYPES);
const DILUTION = choice(DILUTIONS);
const VARIANT = choice(VARIANTS);
const UNIT = choice(TEMP_UNITS);
const CONDITION = choice([...CONDITIONS, 'snow'], 'a known condition');
const DAYLIGHT = choice(DAYLIGHTS);
const VISIBILITY = { find: parseVisibility, expected: 'a visibility like 3/4SM or 1200m' };

function fluidChoice({ fluids }: DataSet, limited: boolean) {
  const byName = new Map(
    fluids.flatMap((fluid): [string, Fluid][] => [
      [fluid.id, fluid],
      [fluid.name, fluid],
    ]),
  );
  const findName = createNameMatcher([...byName.keys()]);
  return {
    find: (text: string) => byName.get(findName(text) ?? ''),
    expected: limited ? "on the operator's fluid list" : 'a known fluid',
  };
}

interface CaseRow {
  cells: CaseCells;
  faults: string[];
}

const NUMERIC_INPUTS = { oat: 'oat', lout_c: 'lout', rotation_kt: 'rotation' } as const;

function addFault({ cells, faults }: CaseRow, column: CaseColumn, reason: string): void {
  faults.push(`${column}: "${cells(column)}" ${reason}`);
}

function readChoice<T>(
  row: CaseRow,
  column: CaseColumn,
  options?: { find: (text: string) => T | null | undefined; expected: string },
): T | null {
  const text = row.cells(column);
  if (!options || text === '') return null;
  const value = options.find(text) ?? null;
  if (value === null) addFault(row, column, `is not ${options.expected}`);
  return value;
}

function readNumber<T>(
  row: CaseRow,
  column: keyof typeof NUMERIC_INPUTS,
  unit: TempUnit,
  parse: (text: string, unit: TempUnit) => Typed<T>,
): T | null {
  const { value, problem } = parse(row.cells(column), unit);
  if (problem === 'unreadable') addFault(row, column, 'is not a number');
  if (problem === 'out-of-range') {
    addFault(row, column, `is outside ${allowedRange(NUMERIC_INPUTS[column], unit)}`);
  }
  return value;
}

function readMetar({ cells, faults }: CaseRow) {
  if (cells('metar') === '') return null;
  const { report, problem } = readReport(cells('metar'));
  if (problem) faults.push(`metar: ${REPORT_PROBLEMS[problem]}`);
  return report;
}

/** Makes a reader of rows. A case's `faults` names each of its values that cannot be used. */
export function createCaseReader(reference: Reference) {
  const { sets, operator } = reference;
  const authority = choice(sets.map(({ edition }) => edition.authorityId));
  const fluidChoices = new Map(sets.map((set) => [set, fluidChoice(set, operator.limitsFluids)]));

  return (cells: CaseCells) => {
    const faults: string[] = [];
    const row = { cells, faults };
    const unit = readChoice(row, 'unit', UNIT) ?? 'C';
    const set =
      findSet(reference, readChoice(row, 'authority', authority) ?? operator.presets.authorityId) ??
      sets[0];
    const fluid = readChoice(row, 'fluid', fluidChoices.get(set));
    const dilution = readChoice(row, 'dilution', DILUTION);
    const variant = readChoice(row, 'variant', VARIANT);
    if (dilution && fluid?.type === 'I')
      addFault(row, 'dilution', `does not apply to ${fluid.name}`);
    if (variant && fluid && !variantsOf(fluid).includes(variant))
      addFault(row, 'variant', `does not apply to ${fluid.name}`);

    return {
      set,
      fluid,
      dilution,
      variant,
      report: readMetar(row),
      tableType:
        readChoice(row, 'table_type', TABLE_TYPE) ?? operator.presets.tableType ?? 'standard',
      oat: readNumber(row, 'oat', unit, parseOat),
      lout: readNumber(row, 'lout_c', unit, parseLout),
      rotationKt: readNumber(row, 'rotation_kt', unit, parseRotation),
      condition: readChoice(row, 'condition', CONDITION),
      visibility: readChoice(row, 'visibility', VISIBILITY),
      daylight: readChoice(row, 'daylight', DAYLIGHT),
      faults,
    };
  };
}

export type Case = ReturnType<ReturnType<typeof createCaseReader>>;
