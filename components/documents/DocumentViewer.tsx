import { useState } from 'react';
import { SEARCH, VIEWER } from '@/constants/documents';
import { useDocumentViewer } from '@/hooks/documents/useDocumentViewer';
import type { DocumentTarget } from '@/src/domain/documentLink';
import { EmptyState } from '@/src/ui/EmptyState';
import { IconButton } from '@/src/ui/IconButton';
import { StackScreen } from '../shell/AppScreen';
import { SearchPanel } from './SearchPanel';
import { SourceCaption } from './SourceCaption';
import { ViewerToolbar } from './ViewerToolbar';

export function DocumentViewer({ target }: { target: DocumentTarget }) {
  const { info, source, highlight } = target;
  const { PdfView, viewRef, page, hasFailed, setPage, handleFailure, goToPage, zoomIn, zoomOut } =
    useDocumentViewer(target.page);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [lastQuery, setLastQuery] = useState('');

  function openSearchHit(hitPage: number, query: string) {
    setLastQuery(query);
    setIsSearchOpen(false);
    goToPage(hitPage);
  }

  if (hasFailed) {
    return (
      <StackScreen compactTitle title={info.title} parentHref="/documents">
        <EmptyState icon="warning" title={VIEWER.unavailable} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      compactTitle
      title={info.title}
      parentHref="/documents"
      scrollable={false}
      headerRight={
        <IconButton
          accessibilityLabel={isSearchOpen ? SEARCH.close : SEARCH.open}
          icon={isSearchOpen ? 'close' : 'search'}
          onPress={() => setIsSearchOpen(!isSearchOpen)}
        />
      }
      footer={
        <ViewerToolbar
          page={page}
          pageCount={info.pageSizes.length}
          onGoToPage={goToPage}
          onZoomIn={zoomIn}
          onZoomOut={zoomOut}
        />
      }
    >
      {source && (
        <SourceCaption
          source={source}
          page={target.page}
          isOnPage={page === target.page}
          onPress={() => goToPage(target.page)}
        />
      )}
      <PdfView
        ref={viewRef}
        info={info}
        firstPage={target.page}
        highlight={highlight}
        onPageChange={setPage}
        onFailure={handleFailure}
      />
      {isSearchOpen && (
        <SearchPanel documentId={info.id} initialQuery={lastQuery} onSelectHit={openSearchHit} />
      )}
    </StackScreen>
  );
}
