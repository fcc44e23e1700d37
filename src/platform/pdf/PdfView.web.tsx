import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { APP } from '@/constants/app';
import type { AssetPdfViewProps } from './pdfAsset';
import { openPdfDocument, type PdfDocument } from './web/openPdfDocument';
import { PageScroller } from './web/PageScroller';

export function PdfView({ asset, ...props }: AssetPdfViewProps) {
  const { info, onFailure } = props;
  const [pdf, setPdf] = useState<PdfDocument | null>(null);

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    const opening = openPdfDocument(asset, info);
    opening.then(setPdf, () => reportFailure());
    return () => {
      opening.then((opened) => opened.destroy()).catch(() => undefined);
    };
  }, [asset, info]);

  return (
    <>
      <PageScroller {...props} pdf={pdf} />
      {!pdf && <ActivityIndicator aria-label={APP.loading} size="large" style={styles.spinner} />}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
