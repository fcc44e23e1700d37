import { formatVisibility } from '@/constants/format/quantities';
import { GUIDANCE_CHAPTERS, GUIDANCE_TITLE, VISIBILITY_MANUAL } from '@/constants/manuals';
import { DAYLIGHT_NAMES, INTENSITY_NAMES } from '@/constants/terms';
import type { DataSet } from '@/src/domain/dataSet';
import {
  DAYLIGHTS,
  VISIBILITY_COLUMNS,
  VISIBILITY_UNITS,
  type VisibilityRow,
  type VisibilityTable,
} from '@/src/domain/visibility';
import { columnWidths, drawGrid, headCell, type GridRow } from './grid';
import { Manual } from './Manual';
import { PAPER, STYLES } from './style';
import { labelCell, tableTitle } from './timeCells';

function visibilityRow({ upTo, intensities }: VisibilityRow): GridRow {
  const distances =
    upTo && VISIBILITY_UNITS.map((unit) => formatVisibility({ distance: upTo[unit], unit }));
  const names = VISIBILITY_COLUMNS.map((column) => INTENSITY_NAMES[intensities[column]]);
  return {
    height: 20,
    cells: [distances?.join('  ·  ') ?? VISIBILITY_MANUAL.beyond, ...names].map(labelCell),
  };
}

function drawVisibilityChapter(manual: Manual, table: VisibilityTable | null): void {
  const { title, upTo, cold, warm, paragraphs, absent } = VISIBILITY_MANUAL;
  manual.addPage({
    title: tableTitle(table?.number ?? null, title),
    sourcePage: table?.sourcePage,
  });
  for (const paragraph of table ? paragraphs : [absent])
    manual.paragraph(paragraph, STYLES.body, 10);
  if (!table) return;
  const daylights = DAYLIGHTS.flatMap((daylight) => [
    { ...headCell(DAYLIGHT_NAMES[daylight]), columnSpan: 2 },
    null,
  ]);
  drawGrid(manual, columnWidths(manual, [112], VISIBILITY_COLUMNS.length), [
    { height: 18, cells: [{ ...headCell(upTo), rowSpan: 2 }, ...daylights] },
    { height: 26, cells: [null, ...[cold, warm, cold, warm].map(headCell)] },
    ...table.rows.map(visibilityRow),
  ]);
}

/** How to use the times, a chapter to a page. */
export function guidanceManual(set: DataSet): Manual {
  const manual = new Manual(set.edition, GUIDANCE_TITLE, PAPER.narrow);
  Object.entries(GUIDANCE_CHAPTERS).forEach(([title, topics], at) => {
    manual.addPage({ title });
    for (const { topic, full } of topics) {
      manual.paragraph(topic, STYLES.topic, 2);
      manual.paragraph(full, STYLES.body, 11);
    }
    if (at === 0) drawVisibilityChapter(manual, set.snowVisibility);
  });
  return manual;
}
