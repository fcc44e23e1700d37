import { useEffect, useState } from 'react';
import { indexPages, type IndexedPage } from '@/src/domain/search';
import { useApp } from '../useApp';

interface SearchIndex {
  status: 'loading' | 'failed' | 'no-text' | 'ready';
  pages: IndexedPage[];
}

export function useSearchIndex(documentId: string): SearchIndex {
  const { loadPageTexts } = useApp();
  const [index, setIndex] = useState<SearchIndex>({ status: 'loading', pages: [] });

  useEffect(() => {
    loadPageTexts(documentId).then(
      (texts) => {
        const hasText = texts.some((text) => text !== '');
        setIndex({ status: hasText ? 'ready' : 'no-text', pages: indexPages(texts) });
      },
      () => setIndex({ status: 'failed', pages: [] }),
    );
  }, [loadPageTexts, documentId]);

  return index;
}
