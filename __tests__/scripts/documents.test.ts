import path from 'node:path';
import { memoize, sumBy } from 'es-toolkit';
import { GENERATED_DIR } from '@/scripts/common/paths';
import { createTableLink, listTables, resolveDocumentLink } from '@/src/domain/documentLink';
import type { Box } from '@/src/domain/documents';
import type { Cell, TimeTable } from '@/src/domain/tables';
import { bundledPackage, readSourceCsv } from '../support/bundledData';
import type { TextItem } from '../support/commands/printPdfText';
import { runScript } from '../support/files';

const readPages = memoize((file: string): TextItem[][] =>
  JSON.parse(
    runScript('__tests__/support/commands/printPdfText.ts', path.join(GENERATED_DIR, file)).stdout,
  ),
);

const readPageTexts = (idPrefix: string) =>
  bundledPackage.documents
    .filter(({ id }) => id.startsWith(idPrefix))
    .flatMap(({ file }) => readPages(file))
    .map((items) =>
      items
        .map(({ text }) => text)
        .join(' ')
        .replace(/\s+/g, ' '),
    );

const isInsideBox = ({ x, y }: TextItem, box: Box) =>
  x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;

/** The text inside the box that "View table" highlights for this cell, without spaces. */
function readHighlightedText(
  authorityId: string,
  table: TimeTable,
  row: number,
  column: number,
): string {
  const source = { tableId: table.id, cell: { row, column } } as never;
  const { info, page, highlight } = resolveDocumentLink(
    bundledPackage,
    createTableLink(bundledPackage, authorityId, source)!,
  )!;
  const items = readPages(info.file)[page - 1]!.filter((item) => isInsideBox(item, highlight!));
  return items
    .map(({ text }) => text)
    .join('')
    .replace(/\s/g, '');
}

function formatExpectedCell(cell: Cell): string {
  if (!cell) return 'Noguidance';
  return [...new Set(cell)]
    .map((minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`)
    .join('–');
}

test.each(bundledPackage.sets)(
  'every $edition.authorityId figure is printed in the cell that its link highlights',
  (set) => {
    const tables = listTables(set);
    expect(tables.length).toBeGreaterThan(102);
    for (const table of tables) {
      const printed = table.rows.map(({ cells }, row) =>
        cells.map((_cell, column) =>
          readHighlightedText(set.edition.authorityId, table, row, column),
        ),
      );
      expect({ [table.id]: printed }).toEqual({
        [table.id]: table.rows.map(({ cells }) => cells.map(formatExpectedCell)),
      });
    }
  },
);

test('the LOUT list prints each brand with its undiluted LOUT', () => {
  const text = readPageTexts('us-lout').join('').replace(/\s/g, '');
  const names = new Map(readSourceCsv('fluids.csv').map(({ fluid, name }) => [fluid, name]));
  const expectedEntries = readSourceCsv('lout.csv')
    .filter(({ dilution, variant }) => dilution === '100/0' && !variant)
    .map(({ fluid, lout_c }) =>
      `${names.get(fluid)}${lout_c!.replace('-', '−')}°C`.replace(/\s/g, ''),
    );
  expect(expectedEntries.filter((entry) => text.includes(entry))).toEqual(expectedEntries);
});

test('every page names its season and disclaims being the publication', () => {
  for (const text of readPageTexts(''))
    expect(text).toMatch(/Winter 2026-2027.*not the authority’s publication/);
});

test('every Canadian page is marked provisional and has no table number', () => {
  for (const text of readPageTexts('ca-')) {
    expect(text).toContain('Provisional: derived from FAA figures');
    expect(text).not.toMatch(/Table (Adj-)?\d/);
  }
});

test('all documents together are under 3 MB', () => {
  expect(sumBy(bundledPackage.documents, ({ byteLength }) => byteLength)).toBeLessThan(3e6);
});
