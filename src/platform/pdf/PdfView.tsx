import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { APP } from '@/constants/app';
import { getLocalPdfUri } from './localPdfFile';
import type { AssetPdfViewProps } from './pdfAsset';

const MIN_SCALE = 1;
const MAX_SCALE = 6;

export function PdfView({
  ref,
  asset,
  info,
  firstPage,
  onPageChange,
  onFailure,
}: AssetPdfViewProps) {
  const pdfRef = useRef<ComponentRef<typeof Pdf>>(null);
  const [uri, setUri] = useState<string | null>(null);
  // Android reloads the document on any prop change, so scrolling and pinching update only this ref.
  const position = useRef({ page: firstPage, scale: MIN_SCALE });
  const [requestedPosition, setRequestedPosition] = useState({ page: firstPage, scale: MIN_SCALE });

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    getLocalPdfUri(asset, info).then(setUri, () => reportFailure());
  }, [asset, info]);

  useImperativeHandle(ref, () => ({
    goToPage(page) {
      position.current.page = page;
      // setPage has no effect before the native view is mounted.
      if (pdfRef.current) pdfRef.current.setPage(page);
      else setRequestedPosition({ ...position.current });
    },
    zoomBy(factor) {
      position.current.scale = Math.min(
        MAX_SCALE,
        Math.max(MIN_SCALE, position.current.scale * factor),
      );
      // iOS returns to the `page` prop on any prop change, so it must be the current page.
      setRequestedPosition({ ...position.current });
    },
  }));

  if (uri === null) return <ActivityIndicator aria-label={APP.loading} style={styles.view} />;
  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={requestedPosition.page}
      scale={requestedPosition.scale}
      minScale={MIN_SCALE}
      maxScale={MAX_SCALE}
      fitPolicy={0}
      onPageChanged={(page) => {
        position.current.page = page;
        onPageChange(page);
      }}
      onScaleChanged={(scale) => {
        position.current.scale = scale;
      }}
      onError={onFailure}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
