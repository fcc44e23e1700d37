import type { CellReference } from '@/src/domain/answer';
import type { DocumentCategory } from '@/src/domain/documents';
import { rowName } from './answers';
import { counted } from './format/quantities';
import { CONDITION_NAMES } from './terms';

export const CATEGORY_NAMES: Record<DocumentCategory, string> = {
  'hot-tables': 'HOT tables',
  guidance: 'Guidance',
  'lout-list': 'LOUT list',
  'allowance-times': 'Allowance times',
};

export const DOCUMENTS = {
  title: 'Documents',
  pages: (count: number) => counted(count, 'page'),
  toDocuments: 'Go to Documents',
};

export const VIEWER = {
  title: 'Document',
  unavailable: 'Document unavailable. Reinstall data package.',
  badLinkTitle: 'No such document',
  badLink: 'The link is incomplete, or comes from another data version.',
  previous: 'Previous page',
  next: 'Next page',
  pageField: 'Page number',
  pageCount: (count: number) => `of ${count}`,
  noSuchPage: (count: number) => `Enter a page from 1 to ${count}.`,
  page: (page: number) => `Page ${page}`,
  pages: 'Pages',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  returnTo: 'Return to',
  usedCell: 'The cell that was used',
  row: (cell: CellReference) => `Row: ${rowName(cell)}`,
  column: ({ condition }: CellReference) => `Column: ${CONDITION_NAMES[condition]}`,
};

export const SEARCH = {
  open: 'Search',
  close: 'Close search',
  field: 'Search this document',
  prompt: 'Type a fluid, a condition or a temperature.',
  none: 'No page has that. Try fewer words.',
  found: (pages: number) => `Found on ${counted(pages, 'page')}`,
  noText: 'This document has no text layer, so it can’t be searched.',
  failed: 'The search index could not be read. Close the search and try again.',
};
