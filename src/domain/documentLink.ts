import type { CellReference, Source } from './answer';
import { findSet, type Reference } from './dataPackage';
import type { DataSet } from './dataSet';
import { cellBox, type Box, type DocumentInfo } from './documents';
import type { TimeTable } from './tables';

/** The route parameters of the document viewer. Only `id` is required. */
export type DocumentLink = { id: string } & Partial<
  Record<'version' | 'table' | 'row' | 'column', string>
>;

export interface DocumentTarget {
  info: DocumentInfo;
  page: number;
  source: Source | null;
  highlight: Box | null;
}

export function listTables(set: DataSet): TimeTable[] {
  const pairs = [...set.fluids.flatMap(({ holdover }) => holdover), ...set.frost, ...set.allowance];
  return pairs.flatMap(({ standard, adjusted }) => (adjusted ? [standard, adjusted] : [standard]));
}

export function createTableLink(
  reference: Reference,
  authorityId: string,
  { tableId, cell }: Source,
): DocumentLink | null {
  const info = reference.documents.find(
    (document) => document.authorityId === authorityId && tableId in document.placements,
  );
  if (!info) return null;
  const link = { id: info.id, version: reference.version, table: tableId };
  return cell ? { ...link, row: String(cell.row), column: String(cell.column) } : link;
}

/** Returns null if any parameter of `link` is invalid or belongs to another data version. */
export function resolveDocumentLink(
  reference: Reference,
  link: DocumentLink,
): DocumentTarget | null {
  const info = reference.documents.find(({ id }) => id === link.id);
  if (!info) return null;
  if (link.table === undefined) return { info, page: 1, source: null, highlight: null };

  const set = findSet(reference, info.authorityId);
  const table = set && listTables(set).find(({ id }) => id === link.table);
  const placement = table && info.placements[table.id];
  if (!placement || link.version !== reference.version) return null;

  const { page } = placement;
  const cell = findCell(table, parseIndex(link.row), parseIndex(link.column));
  const source = { tableId: table.id, tableNumber: table.number, tableType: table.type, cell };
  if (!link.row && !link.column) return { info, page, source, highlight: null };
  return cell && { info, page, source, highlight: cellBox(placement, cell.row, cell.column) };
}

const parseIndex = (text = '') => (/^\d+$/.test(text) ? Number(text) : -1);

function findCell(table: TimeTable, rowIndex: number, columnIndex: number): CellReference | null {
  const row = table.rows[rowIndex];
  const condition = table.columns[columnIndex];
  if (!row || !condition) return null;
  return { row: rowIndex, column: columnIndex, band: row.band, dilution: row.dilution, condition };
}
