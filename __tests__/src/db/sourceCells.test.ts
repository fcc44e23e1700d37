import type { Condition } from '@/src/domain/conditions';
import type { DataSet } from '@/src/domain/dataSet';
import { lookUp } from '@/src/domain/lookup';
import { fromCelsius } from '@/src/domain/temperature';
import { intensityFromVisibility } from '@/src/domain/visibility';
import { openData } from '@/src/state/openData';
import {
  createQuery,
  readSourceCsv,
  summarizeAnswer,
  type QueryOverrides,
} from '../../support/bundledData';
import { createTestDevice } from '../../support/testDevice';

// Expected values come from the source CSV files; actual values from the seeded database.

type CsvRow = Record<string, string>;

const fluids = readSourceCsv('fluids.csv');
const tables = readSourceCsv('tables.csv');
const louts = readSourceCsv('lout.csv');
const holdoverRows = readSourceCsv('holdover.csv');
const conditionLimits = readSourceCsv('condition-limits.csv');

let seededSet: DataSet;

beforeAll(async () => {
  const { reference } = await openData((await createTestDevice()).services);
  [seededSet] = reference.sets;
});

const getFluidType = (fluidId?: string) =>
  fluids.find(({ fluid }) => fluid === fluidId)!.fluid_type;

/** Infinity if the fluid is not offered at this dilution. */
function getLout({ fluid, variant }: CsvRow, dilution?: string): number {
  if (getFluidType(fluid) === 'I') return -Infinity;
  const isSameFluid = (row: CsvRow) =>
    fluid!.endsWith('-generic')
      ? getFluidType(row.fluid) === getFluidType(fluid)
      : row.fluid === fluid;
  const matches = louts.filter(
    (row) => isSameFluid(row) && row.dilution === dilution && row.variant === variant,
  );
  return Math.min(...matches.map((row) => Number(row.lout_c)));
}

/** The warmest and coldest OAT of the row's band that are not below `minimumOat`. */
function getBandEdges(row: CsvRow, minimumOat: number): number[] {
  const warmest = row.below_c ? Number(row.below_c) - 0.1 : 15;
  const coldest = Math.max(row.down_to_c ? Number(row.down_to_c) : -60, minimumOat);
  return coldest <= warmest ? [warmest, coldest] : [];
}

function parseCell(cell: string): string {
  if (cell === 'none') return 'no-guidance';
  const minutes = [...cell.matchAll(/(\d+):(\d+)/g)].map(
    (match) => Number(match[1]) * 60 + Number(match[2]),
  );
  return `${minutes[0]}-${minutes.at(-1)}`;
}

const getConditionCells = (row: CsvRow) => Object.entries(row).slice(4) as [Condition, string][];

function createCase(table: CsvRow, row: CsvRow, cell: string, overrides: QueryOverrides) {
  const fluid = {
    fluidId: table.fluid,
    variant: table.variant || null,
    dilution: row.dilution || null,
  };
  return {
    query: createQuery({ ...fluid, loutC: -60, ...overrides } as QueryOverrides),
    expected: parseCell(cell),
  };
}

const findMismatches = (cases: ReturnType<typeof createCase>[]) =>
  cases.filter(({ query, expected }) => summarizeAnswer(lookUp(seededSet, query)) !== expected);

test.each([
  ['standard', 'holdover.csv', 'table'],
  ['adjusted', 'holdover-adjusted.csv', 'adjusted_table'],
] as const)(
  'every %s holdover cell is returned at both edges of its band',
  (tableType, file, numberColumn) => {
    const cases = readSourceCsv(file).flatMap((row) => {
      const table = tables.find((candidate) => candidate[numberColumn] === row.table)!;
      return getConditionCells(row).flatMap(([condition, cell]) => {
        const limit = conditionLimits.find((candidate) => candidate.condition === condition);
        const minimumOat = Math.max(getLout(table, row.dilution), Number(limit?.down_to_c ?? -60));
        return getBandEdges(row, minimumOat).map((oatC) =>
          createCase(table, row, cell, { tableType, condition, oatC }),
        );
      });
    });
    expect(cases.length).toBeGreaterThan(4000);
    expect(findMismatches(cases)).toEqual([]);
  },
);

test.each(['standard', 'adjusted'] as const)(
  'every %s frost cell is returned for every fluid',
  (tableType) => {
    const cases = readSourceCsv('frost.csv').flatMap((row) =>
      tables
        .filter(
          (table) =>
            getFluidType(table.fluid) === row.fluid_type &&
            (!row.variant || row.variant === table.variant),
        )
        .flatMap((table) => {
          const ownRows = holdoverRows.filter(
            (own) => own.table === table.table && own.dilution === row.dilution,
          );
          const coldestTableOat = Math.min(...ownRows.map((own) => Number(own.down_to_c || -60)));
          const edges = getBandEdges(row, Math.max(getLout(table, row.dilution), coldestTableOat));
          return edges.map((oatC) =>
            createCase(table, row, row[tableType]!, { tableType, condition: 'frost', oatC }),
          );
        }),
    );
    expect(cases.length).toBeGreaterThan(500);
    expect(findMismatches(cases)).toEqual([]);
  },
);

test('every allowance cell is returned at the edges of its band and rotation speed', () => {
  const cases = readSourceCsv('allowance.csv').flatMap((row) =>
    fluids
      .filter((fluid) => fluid.allowance_table === row.table)
      .flatMap(({ fluid, fluid_type }) => {
        const table = { fluid: fluid!, variant: fluid_type === 'III' ? 'high_speed' : '' };
        const rotationKt = Number(row.min_rotation_kt);
        return getConditionCells(row).flatMap(([condition, cell]) =>
          getBandEdges(row, getLout(table, '100/0')).flatMap((oatC) => [
            createCase(table, row, cell, { dilution: '100/0', condition, oatC, rotationKt }),
            createCase(table, row, 'none', {
              dilution: '100/0',
              condition,
              oatC,
              rotationKt: rotationKt - 1,
            }),
          ]),
        );
      }),
  );
  expect(cases.length).toBeGreaterThan(2000);
  expect(findMismatches(cases)).toEqual([]);
});

describe.each([
  ['SM', 'up_to_sm', 0.001],
  ['m', 'up_to_m', 1],
] as const)('snow visibility in %s', (unit, edgeColumn, step) => {
  const rows = readSourceCsv('snow-visibility.csv');

  test.each([
    ['day_cold', 'day', -1],
    ['day_warm', 'day', -0.9],
    ['night_cold', 'night', -1],
    ['night_warm', 'night', -0.9],
  ] as const)('every %s cell is returned at both edges of its band', (column, daylight, oatC) => {
    const actual = rows.map((row, index) =>
      [Number(rows[index - 1]?.[edgeColumn] ?? 0) + step, Number(row[edgeColumn] || 99_999)].map(
        (distance) =>
          intensityFromVisibility(
            seededSet.snowVisibility!,
            { distance, unit },
            daylight,
            fromCelsius(oatC),
          ),
      ),
    );
    expect(actual).toEqual(rows.map((row) => [row[column], row[column]]));
  });
});
