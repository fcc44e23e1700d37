import { isEqual, uniq, uniqWith } from 'es-toolkit';
import { TIME_TABLES } from '@/constants/manuals';
import { NOTES } from '@/constants/notes';
import { fluidTypeName, VARIANT_NAMES } from '@/constants/terms';
import type { FrostTables } from '@/src/domain/dataSet';
import type { TimeTable } from '@/src/domain/tables';
import { columnWidths, drawGrid, headCell } from './grid';
import type { Manual } from './Manual';
import { bandCells, labelCell, mergeRuns, rowHeight, timeCell, writeFootnotes } from './timeCells';

export type FrostColumn = Pick<FrostTables, 'fluidType' | 'variant'> & { table: TimeTable };

const HEAD_HEIGHT = 28;
const ROOM_BELOW = 110;

/** All the fluid types on one page, as the publication has them: a column each, over shared rows. */
export function drawFrostTable(manual: Manual, columns: FrostColumn[]): void {
  const allRows = columns.flatMap(({ table }) => table.rows);
  const lines = uniqWith(
    allRows.map(({ band }) => band),
    isEqual,
  ).flatMap((band) => {
    const dilutions = uniq(
      allRows.flatMap((row) => (isEqual(row.band, band) ? (row.dilution ?? []) : [])),
    );
    return (dilutions.length > 0 ? dilutions : [null]).map((dilution) => ({ band, dilution }));
  });
  // For each column, its own row on each line. A Type I row covers every line of its band.
  const rowsOnLines = columns.map(({ table }) =>
    lines.map(({ band, dilution }) =>
      table.rows.find((row) => isEqual(row.band, band) && (row.dilution ?? dilution) === dilution),
    ),
  );

  const figures = columns.map(({ fluidType, variant }, at) => [
    headCell([fluidTypeName(fluidType), ...(variant ? [VARIANT_NAMES[variant]] : [])].join('\n')),
    ...mergeRuns(rowsOnLines[at] ?? [], (row) => (row ? timeCell(row.cells[0]) : labelCell('–'))),
  ]);
  // Type I has no dilution, so it stands to the left of that column.
  const gridColumns = [
    [headCell(TIME_TABLES.temperature), ...bandCells(lines)],
    ...figures.filter((_, at) => columns[at]?.fluidType === 'I'),
    [headCell(TIME_TABLES.dilution), ...lines.map(({ dilution }) => labelCell(dilution ?? ''))],
    ...figures.filter((_, at) => columns[at]?.fluidType !== 'I'),
  ];
  const heights = [HEAD_HEIGHT, ...lines.map(() => rowHeight(manual, lines.length, ROOM_BELOW))];
  const grid = drawGrid(
    manual,
    columnWidths(manual, [150], gridColumns.length - 1),
    heights.map((height, at) => ({ height, cells: gridColumns.map((cells) => cells[at] ?? null) })),
  );

  columns.forEach(({ table }, at) => {
    const onLines = rowsOnLines[at] ?? [];
    manual.placements[table.id] = {
      page: manual.pageNumber,
      rows: table.rows.map((row) =>
        grid.row(onLines.indexOf(row) + 1, onLines.filter((one) => one === row).length),
      ),
      columns: [grid.column(gridColumns.findIndex((cells) => cells === figures[at]))],
    };
  });
  writeFootnotes(manual, [NOTES.frost.full, TIME_TABLES.frostLout, NOTES['type-i'].full]);
}
