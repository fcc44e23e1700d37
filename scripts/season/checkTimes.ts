import { HOLDOVER_CONDITIONS } from '@/src/domain/conditions';
import type { Cell } from '@/src/domain/tables';
import { faultAt, type Fault } from './fault';
import type { DraftFiles } from './schema';

// Nothing here expects colder to be shorter, or adjusted to be 76 %: real tables break both.

/** Whether times that must agree do. */
export const checkTimes = (files: DraftFiles): Fault[] => [
  ...adjustedHoldover(files),
  ...files.frost.rows
    .filter((row) => exceeds(row.adjusted, row.standard))
    .map((row) => faultAt(files.frost, row, 'adjusted', 'the adjusted time is above its standard')),
  ...singleSnowColumns(files),
];

function exceeds(adjusted: Cell | undefined, standard: Cell | undefined): boolean {
  if (!adjusted || standard === undefined) return false;
  return standard === null || adjusted[0] > standard[0] || adjusted[1] > standard[1];
}

function adjustedHoldover({ tables, holdover, adjusted }: DraftFiles): Fault[] {
  const place = (table: string | undefined, row: (typeof holdover.rows)[number]) => [
    table,
    row.dilution,
    row.below_c,
    row.down_to_c,
  ];
  const standardRows = new Map(holdover.rows.map((row) => [place(row.table, row).join(), row]));
  const standardTables = new Map(tables.rows.map((row) => [row.adjusted_table, row.table]));

  return adjusted.rows.flatMap((row) => {
    const wanted = place(standardTables.get(row.table), row);
    if (wanted.includes(undefined)) return [];
    const standard = standardRows.get(wanted.join());
    if (!standard) {
      return faultAt(
        adjusted,
        row,
        'below_c',
        `${holdover.name} has no row for this band and dilution`,
      );
    }
    const message = `the adjusted time is above its standard (${holdover.name}, line ${standard.line})`;
    return HOLDOVER_CONDITIONS.filter((column) =>
      exceeds(row[column], column in standard ? standard[column] : null),
    ).map((column) => faultAt(adjusted, row, column, message));
  });
}

function singleSnowColumns({ tables, holdover, adjusted }: DraftFiles): Fault[] {
  const single = tables.rows
    .filter((row) => row.snow_columns === '1')
    .flatMap((row) => [row.table, row.adjusted_table]);
  return [holdover, adjusted].flatMap((file) =>
    file.rows
      .filter((row) => {
        const cells = [row.very_light_snow, row.light_snow, row.moderate_snow];
        const different = new Set(cells.filter((cell) => cell !== undefined).map(String));
        return single.includes(row.table) && different.size > 1;
      })
      .map((row) =>
        faultAt(
          file,
          row,
          'light_snow',
          `the snow columns differ, but ${tables.name} gives this table one`,
        ),
      ),
  );
}
