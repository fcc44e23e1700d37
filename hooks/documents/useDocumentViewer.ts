import { useRef, useState } from 'react';
import type { PdfViewHandle } from '@/src/state/services';
import { useApp } from '../useApp';

const ZOOM_STEP = 1.4;

export function useDocumentViewer(firstPage: number) {
  const { PdfView } = useApp().services;
  const viewRef = useRef<PdfViewHandle>(null);
  const [page, setPage] = useState(firstPage);
  const [hasFailed, setHasFailed] = useState(false);

  function goToPage(targetPage: number) {
    setPage(targetPage);
    viewRef.current?.goToPage(targetPage);
  }

  return {
    PdfView,
    viewRef,
    page,
    hasFailed,
    setPage,
    handleFailure: () => setHasFailed(true),
    goToPage,
    zoomIn: () => viewRef.current?.zoomBy(ZOOM_STEP),
    zoomOut: () => viewRef.current?.zoomBy(1 / ZOOM_STEP),
  };
}
