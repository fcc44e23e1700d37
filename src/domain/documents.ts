export const DOCUMENT_CATEGORIES = [
  'hot-tables',
  'guidance',
  'lout-list',
  'allowance-times',
] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

/** In PDF points from the page's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Span = readonly [start: number, length: number];

/** Where a table is printed, with a span for each of its rows and columns. */
export interface TablePlacement {
  page: number;
  rows: Span[];
  columns: Span[];
}

export interface DocumentInfo {
  id: string;
  authorityId: string;
  title: string;
  category: DocumentCategory;
  /** Named after its content, so that a copy from another data version never passes for it. */
  file: string;
  byteLength: number;
  /** In PDF points, one for each page. */
  pageSizes: (readonly [width: number, height: number])[];
  /** By table id. Empty for an operator's own documents. */
  placements: Record<string, TablePlacement>;
}

export function cellBox(placement: TablePlacement, row: number, column: number): Box | null {
  const across = placement.columns[column];
  const down = placement.rows[row];
  return across && down ? { x: across[0], width: across[1], y: down[0], height: down[1] } : null;
}
