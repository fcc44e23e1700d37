import { SPEED_CLASSES, SURFACES, type FluidType, type Variant } from '@/src/domain/fluids';
import { faultAt, type Fault } from './fault';
import { isGeneric, type CsvFile, type DraftFiles, type SeasonInfo } from './schema';

type Column<R> = keyof R & string;

/** Whether each row is there once, and names only what the other files hold. */
export function checkReferences(files: DraftFiles, info: SeasonInfo | undefined): Fault[] {
  const { fluids, tables, holdover, adjusted, louts, limits, allowance } = files;
  const allowanceTables = info?.allowanceTables.map(({ table }) => ({ table, line: 0 }));
  const needingLout = fluids.rows.filter(
    (row) => row.fluid_type !== 'I' && !isGeneric(row.fluid ?? ''),
  );
  return [
    ...duplicates(fluids, 'fluid'),
    ...duplicates(fluids, 'name'),
    ...duplicates(tables, 'table'),
    ...duplicates(tables, 'adjusted_table'),
    ...duplicates(tables, 'fluid', 'variant'),
    ...duplicates(louts, 'fluid', 'dilution', 'variant'),
    ...duplicates(limits, 'condition'),
    ...unmatched(tables, 'fluid', fluids, 'fluid', 'unknown fluid'),
    ...unmatched(louts, 'fluid', fluids, 'fluid', 'unknown fluid'),
    ...unmatched(holdover, 'table', tables, 'table', 'unknown table'),
    ...unmatched(adjusted, 'table', tables, 'adjusted_table', 'unknown table'),
    ...unmatched(fluids, 'fluid', tables, 'fluid', 'no table'),
    ...unmatched(tables, 'table', holdover, 'table', 'no rows'),
    ...unmatched({ ...fluids, rows: needingLout }, 'fluid', louts, 'fluid', 'no LOUT'),
    ...(adjusted.rows.length > 0
      ? unmatched(tables, 'adjusted_table', adjusted, 'table', 'no rows')
      : []),
    ...(allowance.rows.length > 0
      ? unmatched(fluids, 'allowance_table', allowance, 'table', 'unknown table')
      : []),
    ...(allowanceTables
      ? unmatched(
          allowance,
          'table',
          { name: 'season.json', rows: allowanceTables },
          'table',
          'unknown table',
        )
      : []),
    ...misfits(files),
  ];
}

function duplicates<R>(file: CsvFile<R>, column: Column<R>, ...others: Column<R>[]): Fault[] {
  const firstLines = new Map<string, number>();
  return file.rows.flatMap((row) => {
    const values = [column, ...others].map((name): unknown => row[name]);
    if (!values[0] || values.includes(undefined)) return [];
    const first = firstLines.get(values.join());
    if (first !== undefined) return faultAt(file, row, column, `duplicate of line ${first}`);
    firstLines.set(values.join(), row.line);
    return [];
  });
}

function unmatched<R, O>(
  file: CsvFile<R>,
  column: Column<R>,
  other: CsvFile<O>,
  otherColumn: Column<O>,
  problem: string,
): Fault[] {
  const known = new Set<unknown>(other.rows.map((row) => row[otherColumn]));
  return file.rows
    .filter((row) => typeof row[column] === 'string' && !known.has(row[column]))
    .map((row) =>
      faultAt(file, row, column, `${problem}: "${String(row[column])}" is not in ${other.name}`),
    );
}

const VARIANTS_BY_TYPE: Record<FluidType, readonly (Variant | null)[]> = {
  I: SURFACES,
  II: [null],
  III: SPEED_CLASSES,
  IV: [null],
};

/** Variants and dilutions that do not go with their fluid's type. */
function misfits({ fluids, tables, louts, holdover, frost }: DraftFiles): Fault[] {
  const typeOf = (fluid?: string) => fluids.rows.find((row) => row.fluid === fluid)?.fluid_type;
  const fluidOf = (table?: string) => tables.rows.find((row) => row.table === table)?.fluid;

  function variantFault(
    file: { name: string },
    row: { line: number; variant?: Variant | null },
    type?: FluidType,
  ) {
    if (!type || row.variant === undefined || VARIANTS_BY_TYPE[type].includes(row.variant))
      return [];
    return faultAt(
      file,
      row,
      'variant',
      `Type ${type} takes ${VARIANTS_BY_TYPE[type].join(' or ') || 'no variant'}`,
    );
  }

  function dilutionFault(
    file: { name: string },
    row: { line: number; dilution?: string | null },
    type?: FluidType,
  ) {
    if (!type || row.dilution === undefined || (row.dilution === null) === (type === 'I'))
      return [];
    return faultAt(
      file,
      row,
      'dilution',
      `Type ${type} takes ${type === 'I' ? 'no' : 'a'} dilution`,
    );
  }

  return [
    ...tables.rows.flatMap((row) => variantFault(tables, row, typeOf(row.fluid))),
    ...louts.rows.flatMap((row) => variantFault(louts, row, typeOf(row.fluid))),
    ...holdover.rows.flatMap((row) => dilutionFault(holdover, row, typeOf(fluidOf(row.table)))),
    ...frost.rows.flatMap((row) => dilutionFault(frost, row, row.fluid_type)),
    // Type III frost times are the same for every speed class.
    ...frost.rows.flatMap((row) =>
      row.fluid_type === 'III' ? [] : variantFault(frost, row, row.fluid_type),
    ),
  ];
}
