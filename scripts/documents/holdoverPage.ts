import { uniq } from 'es-toolkit';
import { TIME_TABLES } from '@/constants/manuals';
import { NOTES } from '@/constants/notes';
import { CONDITION_NAMES } from '@/constants/terms';
import type { Condition } from '@/src/domain/conditions';
import type { DataSet, Fluid, HoldoverTables } from '@/src/domain/dataSet';
import type { TimeTable } from '@/src/domain/tables';
import { columnWidths, drawGrid, headCell, type GridCell } from './grid';
import type { Manual } from './Manual';
import { BAND_WIDTH, bandCells, labelCell, rowHeight, timeCell, writeFootnotes } from './timeCells';

const SNOW: Condition[] = ['very_light_snow', 'light_snow', 'moderate_snow'];
const DILUTION_WIDTH = 36;
const HEAD_HEIGHT = 44;

const marker = (index: number) => `(${index + 1})`;

export function drawHoldoverTable(
  manual: Manual,
  set: DataSet,
  fluid: Fluid,
  { variant, snowColumns }: HoldoverTables,
  table: TimeTable,
): void {
  const { columns, rows } = table;
  const limits = uniq(columns.flatMap((condition) => set.conditionLimits[condition] ?? []));
  // Where the source prints one snow column, so does this page.
  const merged = snowColumns === 1 ? columns.filter((condition) => SNOW.includes(condition)) : [];
  const across = (toCell: (condition: Condition, at: number) => GridCell) =>
    columns.map((condition, at) => {
      if (!merged.includes(condition)) return toCell(condition, at);
      return condition === merged[0]
        ? { ...toCell(condition, at), columnSpan: merged.length }
        : null;
    });

  function heading(condition: Condition): GridCell {
    const limit = set.conditionLimits[condition];
    const name = merged.includes(condition)
      ? TIME_TABLES.singleSnowColumn
      : CONDITION_NAMES[condition];
    return headCell(limit === undefined ? name : `${name}\u00a0${marker(limits.indexOf(limit))}`);
  }

  const fixed = fluid.type === 'I' ? [BAND_WIDTH] : [BAND_WIDTH, DILUTION_WIDTH];
  const lead = (band: GridCell | null, dilution: GridCell) =>
    [band, dilution].slice(0, fixed.length);
  const bands = bandCells(rows);
  const height = rowHeight(manual, rows.length);
  const grid = drawGrid(manual, columnWidths(manual, fixed, columns.length), [
    {
      height: HEAD_HEIGHT,
      cells: [
        ...lead(headCell(TIME_TABLES.temperature), headCell(TIME_TABLES.dilution)),
        ...across(heading),
      ],
    },
    ...rows.map((row, at) => ({
      height,
      cells: [
        ...lead(bands[at] ?? null, labelCell(row.dilution ?? '')),
        ...across((_, column) => timeCell(row.cells[column])),
      ],
    })),
  ]);

  const firstMerged = columns.findIndex((condition) => merged.includes(condition));
  manual.placements[table.id] = {
    page: manual.pageNumber,
    rows: rows.map((_, at) => grid.row(at + 1)),
    columns: columns.map((condition, at) =>
      merged.includes(condition)
        ? grid.column(fixed.length + firstMerged, merged.length)
        : grid.column(fixed.length + at),
    ),
  };

  writeFootnotes(manual, [
    ...limits.map((coldest, at) => `${marker(at)} ${TIME_TABLES.conditionLimit(coldest)}`),
    fluid.type === 'I'
      ? NOTES['type-i'].full
      : TIME_TABLES.louts(fluid.louts.filter((lout) => lout.variant === variant)),
    ...(fluid.type === 'III' ? [NOTES['type-iii'].full] : []),
    ...(fluid.generic ? [NOTES.generic.full] : []),
    TIME_TABLES.notCovered,
  ]);
}
