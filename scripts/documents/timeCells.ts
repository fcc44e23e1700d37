import { isEqual } from 'es-toolkit';
import { tableName } from '@/constants/answers';
import { formatBand, formatPrintedTime } from '@/constants/format/quantities';
import { TIME_TABLES } from '@/constants/manuals';
import type { Band, Cell } from '@/src/domain/tables';
import type { GridCell } from './grid';
import type { Manual } from './Manual';
import { INK, STYLES } from './style';

// What the holdover, frost and allowance pages have in common.

export const BAND_WIDTH = 104;
const ROOM_FOR_FOOTNOTES = 160;

export const tableTitle = (number: string | null, subject: string) =>
  number === null ? subject : `${tableName(number)}: ${subject}`;

export const labelCell = (text: string): GridCell => ({ text, style: STYLES.label });

export const timeCell = (cell: Cell | undefined): GridCell =>
  cell
    ? { text: formatPrintedTime({ lower: cell[0], upper: cell[1] }), style: STYLES.figure }
    : { text: TIME_TABLES.noGuidance, style: STYLES.blank, fill: INK.blank };

/** One cell for each run of equal values, spanning its rows. */
export function mergeRuns<T>(values: T[], toCell: (value: T) => GridCell): (GridCell | null)[] {
  return values.map((value, at) => {
    if (at > 0 && isEqual(value, values[at - 1])) return null;
    const next = values.findIndex((other, index) => index > at && !isEqual(other, value));
    return { ...toCell(value), rowSpan: (next < 0 ? values.length : next) - at };
  });
}

export const bandCells = (rows: { band: Band }[]) =>
  mergeRuns(
    rows.map(({ band }) => band),
    (band) => labelCell(`${formatBand(band)}\n${formatBand(band, 'F')}`),
  );

/** As tall as is comfortable, within what the page has left. */
export const rowHeight = (manual: Manual, rowCount: number, reserved = ROOM_FOR_FOOTNOTES) =>
  Math.min(34, (manual.bottom - manual.y - reserved) / rowCount);

export function writeFootnotes(manual: Manual, notes: string[]): void {
  manual.y += 9;
  for (const note of [...notes, TIME_TABLES.caution]) manual.paragraph(note, STYLES.footnote, 2);
}
