import { tableName } from '@/constants/answers';
import { TIME_TABLES } from '@/constants/manuals';
import { CONDITION_NAMES, fluidTypeName, VARIANT_NAMES } from '@/constants/terms';
import type { DataSet } from '@/src/domain/dataSet';
import type { TableType, TimeTable } from '@/src/domain/tables';
import { drawFrostTable } from './frostPage';
import { drawHoldoverTable } from './holdoverPage';
import { Manual } from './Manual';
import { INK, PAPER } from './style';
import { tableTitle } from './timeCells';

interface TablePage {
  subject: string;
  fluidType: string | null;
  table: TimeTable;
  draw: (manual: Manual) => void;
}

function tablePages(set: DataSet, type: TableType): TablePage[] {
  const frost = set.frost.flatMap((pair) => (pair[type] ? { ...pair, table: pair[type] } : []));
  const frostPage = frost.slice(0, 1).map(({ table }): TablePage => ({
    subject: CONDITION_NAMES.frost,
    fluidType: null,
    table,
    draw: (manual) => drawFrostTable(manual, frost),
  }));
  const fluidPages = set.fluids.flatMap((fluid) =>
    fluid.holdover.flatMap((pair): TablePage | [] => {
      const table = pair[type];
      if (!table) return [];
      return {
        subject: pair.variant
          ? `${fluid.name}, ${VARIANT_NAMES[pair.variant].toLowerCase()}`
          : fluid.name,
        fluidType: fluidTypeName(fluid.type),
        table,
        draw: (manual) => drawHoldoverTable(manual, set, fluid, pair, table),
      };
    }),
  );
  return [...frostPage, ...fluidPages];
}

function drawContents(manual: Manual, pages: TablePage[]): void {
  const gutter = 24;
  const width = (manual.width - gutter) / 2;
  const perColumn = Math.ceil(pages.length / 2);
  const lineHeight = Math.min(18, (manual.bottom - manual.y) / perColumn);
  const size = Math.min(8, lineHeight * 0.6);

  pages.forEach(({ subject, fluidType, table }, at) => {
    const x = manual.left + Math.floor(at / perColumn) * (width + gutter);
    const top = manual.y + (at % perColumn) * lineHeight;
    const y = top + (lineHeight - size * 1.2) / 2;
    const indent = table.number === null ? 0 : 58;
    if (table.number !== null)
      manual.write(tableName(table.number), { size, font: 'bold' }, { x, y, width });
    manual.write(subject, { size }, { x: x + indent, y, width: width - indent });
    if (fluidType)
      manual.write(fluidType, { size, color: INK.muted }, { x: x + width - 56, y, width: 40 });
    manual.write(
      String(manual.placements[table.id]?.page),
      { size, align: 'right' },
      { x, y, width },
    );
    manual.rule(top + lineHeight, x, width, INK.head);
  });
}

/** A contents page, then one table to a page. Null if the set has no tables of this type. */
export function holdoverManual(set: DataSet, type: TableType): Manual | null {
  const pages = tablePages(set, type);
  if (pages.length === 0) return null;
  const manual = new Manual(set.edition, TIME_TABLES.title(type), PAPER.wide);
  manual.addPage({ title: manual.title, subtitle: TIME_TABLES.contents });
  const contentsTop = manual.y;
  for (const { subject, fluidType, table, draw } of pages) {
    manual.addPage({
      title: tableTitle(table.number, subject),
      subtitle: [fluidType, TIME_TABLES.scope(type)].filter(Boolean).join('. '),
      sourcePage: table.sourcePage,
    });
    draw(manual);
  }
  manual.returnToPage(1);
  manual.y = contentsTop;
  drawContents(manual, pages);
  return manual;
}
