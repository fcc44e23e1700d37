import { allowedRange } from '@/constants/calculator';
import { REPORT_PROBLEMS } from '@/constants/report';
import type { Input } from '@/src/domain/answer';
import { CONDITIONS } from '@/src/domain/conditions';
import { findSet, type Reference } from '@/src/domain/dataPackage';
import { variantsOf, type DataSet, type Fluid } from '@/src/domain/dataSet';
import type { Typed } from '@/src/domain/decimal';
import { DILUTIONS, parseRotation, VARIANTS } from '@/src/domain/fluids';
import { readReport } from '@/src/domain/metar/read';
import { TABLE_TYPES } from '@/src/domain/tables';
import { parseLout, parseOat, TEMP_UNITS } from '@/src/domain/temperature';
import { DAYLIGHTS, parseVisibility } from '@/src/domain/visibility';
import { nameFinder } from '../common/sheet';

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
  find: nameFinder(names),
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
  const findName = nameFinder([...byName.keys()]);
  return {
    find: (text: string) => byName.get(findName(text) ?? ''),
    expected: limited ? "on the operator's fluid list" : 'a known fluid',
  };
}

/** Makes a reader of rows. A case's `faults` names each of its values that cannot be used. */
export function caseReader(reference: Reference) {
  const { sets, operator } = reference;
  const authority = choice(sets.map(({ edition }) => edition.authorityId));
  const fluidChoices = new Map(sets.map((set) => [set, fluidChoice(set, operator.limitsFluids)]));

  return (cells: CaseCells) => {
    const faults: string[] = [];
    const refuse = (column: CaseColumn, why: string) =>
      faults.push(`${column}: "${cells(column)}" ${why}`);

    function named<T>(
      column: CaseColumn,
      kind?: { find: (text: string) => T | null | undefined; expected: string },
    ) {
      if (!kind || cells(column) === '') return null;
      const value = kind.find(cells(column)) ?? null;
      if (value === null) refuse(column, `is not ${kind.expected}`);
      return value;
    }

    const unit = named('unit', UNIT) ?? 'C';

    function number<T>(column: CaseColumn, input: Input, { value, problem }: Typed<T>) {
      if (problem === 'unreadable') refuse(column, 'is not a number');
      if (problem === 'out-of-range') refuse(column, `is outside ${allowedRange(input, unit)}`);
      return value;
    }

    const set =
      findSet(reference, named('authority', authority) ?? operator.presets.authorityId) ?? sets[0];
    const fluid = named('fluid', fluidChoices.get(set));
    const dilution = named('dilution', DILUTION);
    const variant = named('variant', VARIANT);
    if (dilution && fluid?.type === 'I') refuse('dilution', `does not apply to ${fluid.name}`);
    if (variant && fluid && !variantsOf(fluid).includes(variant))
      refuse('variant', `does not apply to ${fluid.name}`);

    const { report, problem } = readReport(cells('metar'));
    if (problem && cells('metar') !== '') faults.push(`metar: ${REPORT_PROBLEMS[problem]}`);

    return {
      set,
      fluid,
      dilution,
      variant,
      report,
      tableType: named('table_type', TABLE_TYPE) ?? operator.presets.tableType ?? 'standard',
      oat: number('oat', 'oat', parseOat(cells('oat'), unit)),
      lout: number('lout_c', 'lout', parseLout(cells('lout_c'))),
      rotationKt: number('rotation_kt', 'rotation', parseRotation(cells('rotation_kt'))),
      condition: named('condition', CONDITION),
      visibility: named('visibility', VISIBILITY),
      daylight: named('daylight', DAYLIGHT),
      faults,
    };
  };
}

export type Case = ReturnType<ReturnType<typeof caseReader>>;
