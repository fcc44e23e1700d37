import { round, sum } from 'es-toolkit';
import type { Span } from '@/src/domain/documents';
import type { Manual } from './Manual';
import { INK, STYLES, type TextStyle } from './style';

export interface GridCell {
  text: string;
  style: TextStyle;
  fill?: string;
  rowSpan?: number;
  columnSpan?: number;
}

export interface GridRow {
  height: number;
  /** One for each column; null where another cell spans over it. */
  cells: (GridCell | null)[];
}

const PADDING = 2;
const SMALLEST_TEXT = 4;

export const headCell = (text: string): GridCell => ({ text, style: STYLES.head, fill: INK.head });

/** Columns of these widths, then `count` more that share what is left. */
export const columnWidths = (manual: Manual, fixed: number[], count: number) => [
  ...fixed,
  ...Array<number>(count).fill((manual.width - sum(fixed)) / count),
];

const spansOf =
  (start: number, lengths: number[]) =>
  (at: number, count = 1): Span => [
    round(start + sum(lengths.slice(0, at)), 1),
    round(sum(lengths.slice(at, at + count)), 1),
  ];

/** Draws a ruled table at the manual's position, and tells where its rows and columns fell. */
export function drawGrid(manual: Manual, widths: number[], rows: GridRow[]) {
  const heights = rows.map(({ height }) => height);
  const column = spansOf(manual.left, widths);
  const row = spansOf(manual.y, heights);
  rows.forEach(({ cells }, rowAt) => {
    cells.forEach((cell, columnAt) => {
      if (cell) drawCell(manual, cell, column(columnAt, cell.columnSpan), row(rowAt, cell.rowSpan));
    });
  });
  manual.y += sum(heights);
  return { row, column };
}

function drawCell(manual: Manual, cell: GridCell, [x, width]: Span, [y, height]: Span): void {
  manual.frame({ x, y, width, height }, cell.fill);
  const inset = cell.style.align === 'left' ? 3 * PADDING : PADDING;
  const textWidth = width - 2 * inset;
  let { style } = cell;
  let textHeight = manual.measure(cell.text, style, textWidth);
  // Another season may have longer names or more bands: they shrink, and are never cut off.
  while (textHeight > height - PADDING && style.size > SMALLEST_TEXT) {
    style = { ...style, size: style.size - 0.5 };
    textHeight = manual.measure(cell.text, style, textWidth);
  }
  manual.write(cell.text, style, {
    x: x + inset,
    y: y + (height - textHeight) / 2,
    width: textWidth,
  });
}
