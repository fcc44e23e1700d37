import { formatKnots } from '@/constants/format/quantities';
import { ALLOWANCE_MANUAL, TIME_TABLES } from '@/constants/manuals';
import { NOTES } from '@/constants/notes';
import { CONDITION_NAMES } from '@/constants/terms';
import type { DataSet } from '@/src/domain/dataSet';
import type { TimeTable } from '@/src/domain/tables';
import { columnWidths, drawGrid, headCell } from './grid';
import { Manual } from './Manual';
import { PAPER, STYLES } from './style';
import {
  BAND_WIDTH,
  bandCells,
  labelCell,
  rowHeight,
  tableTitle,
  timeCell,
  writeFootnotes,
} from './timeCells';

const FIXED_WIDTHS = [BAND_WIDTH, 40];
const HEAD_HEIGHT = 64;

function drawAllowanceTable(manual: Manual, { id, columns, rows }: TimeTable): void {
  const headings = [
    TIME_TABLES.temperature,
    ALLOWANCE_MANUAL.rotation,
    ...columns.map((name) => CONDITION_NAMES[name]),
  ];
  const bands = bandCells(rows);
  const height = rowHeight(manual, rows.length);
  const grid = drawGrid(manual, columnWidths(manual, FIXED_WIDTHS, columns.length), [
    { height: HEAD_HEIGHT, cells: headings.map(headCell) },
    ...rows.map((row, at) => ({
      height,
      cells: [
        bands[at] ?? null,
        labelCell(formatKnots(row.minRotationKt ?? 0)),
        ...row.cells.map(timeCell),
      ],
    })),
  ]);
  manual.placements[id] = {
    page: manual.pageNumber,
    rows: rows.map((_, at) => grid.row(at + 1)),
    columns: columns.map((_, at) => grid.column(FIXED_WIDTHS.length + at)),
  };
}

/** Each allowance table with the fluids validated for it. Null if the set has none. */
export function allowanceManual(set: DataSet): Manual | null {
  if (set.allowance.length === 0) return null;
  const manual = new Manual(set.edition, ALLOWANCE_MANUAL.title, PAPER.wide);
  for (const { fluids, standard: table } of set.allowance) {
    const validated = set.fluids.filter(({ allowanceTableId }) => allowanceTableId === table.id);
    manual.addPage({
      title: tableTitle(table.number, ALLOWANCE_MANUAL.subject(fluids)),
      subtitle: ALLOWANCE_MANUAL.scope,
      sourcePage: table.sourcePage,
    });
    drawAllowanceTable(manual, table);
    writeFootnotes(manual, [
      NOTES.allowance.full,
      ...(validated.some(({ type }) => type === 'III')
        ? [`${ALLOWANCE_MANUAL.highSpeedOnly} ${NOTES['type-iii'].full}`]
        : []),
      ALLOWANCE_MANUAL.adjusted(set.adjustedFactor),
    ]);
    manual.y += 8;
    manual.paragraph(ALLOWANCE_MANUAL.validated, STYLES.topic, 3);
    const names = validated.map(({ name }) => name).join('; ');
    manual.paragraph(names || ALLOWANCE_MANUAL.noneValidated, { ...STYLES.body, size: 9 }, 0);
  }
  return manual;
}
