import { toCsv } from '@/src/domain/csv';
import type { Reference } from '@/src/domain/dataPackage';
import { plainText } from '../common/plainText';
import { surplusCells, type Sheet, type SheetRow } from '../common/sheet';
import { answerCase, invalid } from './answerCase';
import { createCaseReader, type CaseCells } from './readCase';

const ROWS_PER_CHUNK = 250;

/** Takes `11-18` for `11 to 18`, `45 to 45` for `45`, and any letter case. */
function normalizeExpected(expected: string): string {
  const plain = expected.toLowerCase();
  const [, lower, upper] = /^(\d+)\s*(?:to|[-–−])\s*(\d+)$/.exec(plain) ?? [];
  if (!lower || !upper) return plain.replace(/[\s_]+/g, '-');
  return lower === upper ? lower : `${lower} to ${upper}`;
}

/** The answered sheet as CSV, a chunk at a time, so that a large file is never held twice. */
export function* answerSheet(
  sheet: Sheet,
  reference: Reference,
  onMismatch: (message: string) => void,
): Generator<string> {
  const readCase = createCaseReader(reference);
  const positions = new Map(sheet.columns.map((column, at) => [column, at]));

  function createCellGetter(row: SheetRow): CaseCells {
    return (column) => {
      const index = positions.get(column);
      return index === undefined ? '' : (row.cells[index]?.trim() ?? '');
    };
  }

  function answerRow(row: SheetRow): string[] {
    const cells = createCellGetter(row);
    const surplus = surplusCells(sheet, row);
    const { answer, table, reason } =
      surplus.length > 0
        ? invalid(
            `The row has more cells than the header ("${surplus.join('", "')}"). Is there a stray comma?`,
          )
        : answerCase(readCase(cells), reference.operator.aircraft);

    const expected = cells('expect');
    if (expected !== '' && normalizeExpected(expected) !== answer) {
      onMismatch(`line ${row.line}: expected ${expected}, got ${answer}`);
    }
    return [...sheet.columns.map((_, at) => row.cells[at] ?? ''), answer, table, plainText(reason)];
  }

  yield toCsv([[...sheet.header.cells, 'answer', 'table', 'reason']]);
  for (let from = 0; from < sheet.rows.length; from += ROWS_PER_CHUNK) {
    yield toCsv(sheet.rows.slice(from, from + ROWS_PER_CHUNK).map(answerRow));
  }
}
