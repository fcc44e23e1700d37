import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { APP } from '@/constants/app';
import { getLocalPdfUri } from './localPdfFile';
import type { AssetPdfViewProps } from './pdfAsset';

const MIN_SCALE = 1;
const MAX_SCALE = 6;
const FIT_WIDTH = 0;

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
  const [mount, setMount] = useState({ key: 0, page: firstPage, scale: MIN_SCALE });

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    getLocalPdfUri(asset, info).then(setUri, () => reportFailure());
  }, [asset, info]);

  // Needed after a resize: iOS returns to the `page` prop, and Android reports `scale` relative to
  // the old width. Needed for a zoom, because after a pinch the new scale may equal the old prop.
  function remountAtPosition() {
    const { page, scale } = position.current;
    setMount(({ key }) => ({ key: key + 1, page, scale }));
  }

  useImperativeHandle(ref, () => ({
    goToPage(page) {
      position.current.page = page;
      // setPage has no effect before the native view is mounted.
      if (pdfRef.current) pdfRef.current.setPage(page);
      else remountAtPosition();
    },
    zoomBy(factor) {
      position.current.scale = Math.min(
        MAX_SCALE,
        Math.max(MIN_SCALE, position.current.scale * factor),
      );
      remountAtPosition();
    },
  }));

  return (
    <View onLayout={remountAtPosition} style={styles.view}>
      {uri === null ? (
        <ActivityIndicator aria-label={APP.loading} style={styles.view} />
      ) : (
        <Pdf
          key={mount.key}
          ref={pdfRef}
          source={{ uri }}
          page={mount.page}
          scale={mount.scale}
          minScale={MIN_SCALE}
          maxScale={MAX_SCALE}
          fitPolicy={FIT_WIDTH}
          enableDoubleTapZoom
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
