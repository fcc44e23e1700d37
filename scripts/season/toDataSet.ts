import { groupBy } from 'es-toolkit';
import { ALLOWANCE_CONDITIONS, HOLDOVER_CONDITIONS, type Condition } from '@/src/domain/conditions';
import type {
  AllowanceTables,
  DataSet,
  Fluid,
  FrostTables,
  HoldoverTables,
  Lout,
} from '@/src/domain/dataSet';
import { DILUTIONS } from '@/src/domain/fluids';
import type { Cell, TableRow, TableType, TimeTable } from '@/src/domain/tables';
import type { Tenths } from '@/src/domain/temperature';
import type { VisibilityTable } from '@/src/domain/visibility';
import { AUTHORITIES } from './authorities';
import { isGeneric, type Row, type SeasonFiles, type SeasonInfo } from './schema';

/** Turns checked season files into the shape that the lookup reads. */
export function toDataSet(info: SeasonInfo, files: SeasonFiles): DataSet {
  const { authority, publication, season, issue, issuedOn, validUntil } = info;
  const allowance = allowanceTables(info, files);
  return {
    edition: {
      authorityId: authority,
      ...AUTHORITIES[authority],
      publication,
      season,
      issue,
      issuedOn,
      validUntil,
      derivedFrom: null,
    },
    adjustedFactor: info.adjustedFactor,
    fluids: files.fluids.rows.map((row) => toFluid(row, files, allowance)),
    frost: frostTables(info, files),
    allowance,
    conditionLimits: Object.fromEntries(
      files.limits.rows.map((row) => [row.condition, row.down_to_c]),
    ),
    snowVisibility: visibilityTable(info, files),
  };
}

type TimesRow = Pick<Row<'holdover'>, 'below_c' | 'down_to_c' | 'dilution'> &
  Partial<Record<Condition, Cell>> & { min_rotation_kt?: number };

function timeTable(
  name: (string | null)[],
  heading: Pick<TimeTable, 'type' | 'number' | 'sourcePage'>,
  conditions: readonly Condition[],
  rows: TimesRow[],
): TimeTable {
  const columns = conditions.filter((condition) =>
    rows.every((row) => row[condition] !== undefined),
  );
  const warmth = ({ band }: TableRow) => band.below ?? Number.MAX_SAFE_INTEGER;
  const strength = ({ dilution }: TableRow) => parseInt(dilution ?? '0');
  return {
    id: [...name, heading.type].filter(Boolean).join('.'),
    ...heading,
    columns,
    rows: rows
      .map((row) => ({
        band: { below: row.below_c, downTo: row.down_to_c },
        dilution: row.dilution,
        minRotationKt: row.min_rotation_kt,
        cells: columns.map((condition) => row[condition] ?? null),
      }))
      .sort((a, b) => warmth(b) - warmth(a) || strength(b) - strength(a)),
  };
}

function holdoverTables(row: Row<'tables'>, files: SeasonFiles): HoldoverTables {
  const read = (type: TableType, number: string | null, file: SeasonFiles['holdover']) =>
    timeTable(
      [row.fluid, row.variant],
      { type, number, sourcePage: type === 'standard' ? row.source_page : null },
      HOLDOVER_CONDITIONS,
      file.rows.filter(({ table }) => table === number),
    );
  const adjusted = read('adjusted', row.adjusted_table ?? null, files.adjusted);
  return {
    variant: row.variant,
    snowColumns: row.snow_columns === '1' ? 1 : 3,
    standard: read('standard', row.table, files.holdover),
    adjusted: adjusted.rows.length > 0 ? adjusted : null,
  };
}

function loutsOf({ fluid, fluid_type }: Row<'fluids'>, files: SeasonFiles): Lout[] {
  const brands = isGeneric(fluid)
    ? files.fluids.rows.filter((row) => row.fluid_type === fluid_type).map((row) => row.fluid)
    : [fluid];
  const listed = files.louts.rows.filter((row) => brands.includes(row.fluid));
  return Object.values(groupBy(listed, (row) => [row.dilution, row.variant].join())).flatMap(
    (rows) => {
      const values = rows.map((row) => row.lout_c);
      const span = {
        coldest: Math.min(...values) as Tenths,
        warmest: Math.max(...values) as Tenths,
      };
      return rows.slice(0, 1).map(({ dilution, variant }) => ({ dilution, variant, ...span }));
    },
  );
}

function toFluid(row: Row<'fluids'>, files: SeasonFiles, allowance: AllowanceTables[]): Fluid {
  const louts = loutsOf(row, files);
  return {
    id: row.fluid,
    type: row.fluid_type,
    name: row.name,
    generic: isGeneric(row.fluid),
    dilutions: DILUTIONS.filter((dilution) => louts.some((lout) => lout.dilution === dilution)),
    louts,
    holdover: files.tables.rows
      .filter(({ fluid }) => fluid === row.fluid)
      .map((table) => holdoverTables(table, files)),
    allowanceTableId:
      allowance.find(({ standard }) => standard.number === row.allowance_table)?.standard.id ??
      null,
  };
}

function frostTables({ frostTable }: SeasonInfo, { frost }: SeasonFiles): FrostTables[] {
  const headings = {
    standard: { number: frostTable.table, sourcePage: frostTable.sourcePage ?? null },
    adjusted: { number: `Adj-${frostTable.table}`, sourcePage: null },
  };
  return Object.values(groupBy(frost.rows, (row) => [row.fluid_type, row.variant].join())).flatMap(
    (rows) =>
      rows.slice(0, 1).map(({ fluid_type: fluidType, variant }) => {
        const read = (type: TableType) =>
          timeTable(
            ['frost', fluidType, variant],
            { type, ...headings[type] },
            ['frost'],
            rows.map((row) => ({ ...row, frost: row[type] ?? null })),
          );
        const hasAdjusted = rows.some((row) => row.adjusted !== undefined);
        return {
          fluidType,
          variant,
          standard: read('standard'),
          adjusted: hasAdjusted ? read('adjusted') : null,
        };
      }),
  );
}

const allowanceTables = (info: SeasonInfo, { allowance }: SeasonFiles): AllowanceTables[] =>
  info.allowanceTables
    .map(({ table, fluids, sourcePage }) => ({
      fluids,
      standard: timeTable(
        ['allowance', table],
        { type: 'standard', number: table, sourcePage: sourcePage ?? null },
        ALLOWANCE_CONDITIONS,
        allowance.rows
          .filter((row) => row.table === table)
          .map((row) => ({ ...row, dilution: '100/0' })),
      ),
      adjusted: null,
    }))
    .filter(({ standard }) => standard.rows.length > 0);

function visibilityTable(info: SeasonInfo, { visibility }: SeasonFiles): VisibilityTable | null {
  if (visibility.rows.length === 0) return null;
  return {
    number: info.snowVisibilityTable?.table ?? null,
    sourcePage: info.snowVisibilityTable?.sourcePage ?? null,
    rows: visibility.rows
      .map(({ up_to_sm, up_to_m, line: _line, ...intensities }) => ({
        upTo: up_to_sm === null || up_to_m === null ? null : { SM: up_to_sm, m: up_to_m },
        intensities,
      }))
      .sort((a, b) => (a.upTo?.m ?? Infinity) - (b.upTo?.m ?? Infinity)),
  };
}
