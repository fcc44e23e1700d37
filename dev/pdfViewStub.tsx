import { useEffect, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import type { PdfViewProps } from '@/src/state/services';

/** Displays the requested document id, page and zoom as text, in place of the PDF. */
export function PdfViewStub({ ref, info, firstPage }: PdfViewProps) {
  const [page, setPage] = useState(firstPage);
  const [zoom, setZoom] = useState(1);
  useImperativeHandle(ref, () => ({
    goToPage: setPage,
    zoomBy: (factor) => setZoom(zoom * factor),
  }));
  return (
    <>
      <Text>{`${info.id} page ${page}`}</Text>
      <Text>{`zoom ${zoom}`}</Text>
    </>
  );
}

/** Reports a load failure, as the real view does for a missing or truncated file. */
export function FailingPdfViewStub({ onFailure }: PdfViewProps) {
  useEffect(() => onFailure(), [onFailure]);
  return null;
}
