import type { Source } from '@/src/domain/answer';
import { createTableLink } from '@/src/domain/documentLink';
import { openDocument } from '../navigation';
import { useReference } from '../useSettings';

/** Returns a callback that opens the page of `source`, or null if there is no such page. */
export function useTableLink(authorityId: string, source: Source | null): (() => void) | null {
  const reference = useReference();
  const link = source && createTableLink(reference, authorityId, source);
  return link && (() => openDocument(link));
}
