import type { DocumentInfo } from '@/src/domain/documents';

export interface PdfContent extends Pick<DocumentInfo, 'pageSizes' | 'placements'> {
  bytes: Buffer;
  pageTexts: string[];
}

export interface BuiltDocument
  extends PdfContent, Pick<DocumentInfo, 'authorityId' | 'title' | 'category'> {
  /** Unique within its authority. */
  name: string;
}
