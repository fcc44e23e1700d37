import type { BundledData, Clock, PdfViewProps, Services } from '@/src/state/services';
import { openDatabase } from './database/openDatabase';
import { device } from './device/device';
import { reloadOnTimeZoneChange } from './device/timeZoneWatcher';
import { PdfView } from './pdf/PdfView';
import type { PdfAsset } from './pdf/pdfAsset';
import { createScheduler } from './scheduler/createScheduler';

interface PlatformOptions {
  clock: Clock;
  data: BundledData;
  /** Bundler asset references, keyed by `DocumentInfo.file`. */
  pdfAssets: Record<string, PdfAsset>;
}

export function createPlatformServices({ clock, data, pdfAssets }: PlatformOptions): Services {
  reloadOnTimeZoneChange();

  function BundledPdfView(props: PdfViewProps) {
    return <PdfView {...props} asset={pdfAssets[props.info.file]} />;
  }
  return {
    clock,
    data,
    device,
    openDatabase,
    scheduler: createScheduler(clock),
    PdfView: BundledPdfView,
  };
}
