import type { PdfViewProps } from '@/src/state/services';

/** A bundler asset reference: a module id on phones, a URL on the web. */
export type PdfAsset = number | string;

export type PdfFileInfo = Pick<PdfViewProps['info'], 'file' | 'byteLength'>;

export interface AssetPdfViewProps extends PdfViewProps {
  /** Undefined if the seeded data is from another build, whose file is not bundled. */
  asset: PdfAsset | undefined;
}

export function requireAsset(asset: PdfAsset | undefined, { file }: PdfFileInfo): PdfAsset {
  if (asset === undefined) throw new Error(`PDF asset "${file}" is not bundled`);
  return asset;
}

/** PDF readers repair a truncated file silently, and would show it with pages missing. */
export function assertByteLength(actual: number, { file, byteLength }: PdfFileInfo): void {
  if (actual !== byteLength)
    throw new Error(`PDF "${file}" has ${actual} bytes, expected ${byteLength}`);
}
