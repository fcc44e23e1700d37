import { Asset } from 'expo-asset';
import type { PDFDocumentProxy, PDFWorker } from 'pdfjs-dist';
import { assertByteLength, requireAsset, type PdfAsset, type PdfFileInfo } from '../pdfAsset';

export type PdfDocument = PDFDocumentProxy;

let workerThread: Worker | undefined;
let sharedWorker: PDFWorker | undefined;

async function fetchPdfBytes(asset: PdfAsset | undefined, info: PdfFileInfo): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(requireAsset(asset, info)).uri);
  const bytes = await response.arrayBuffer();
  assertByteLength(bytes.byteLength, info);
  return bytes;
}

/** Loads pdf.js on first use. Its worker thread is shared by all documents. */
export async function openPdfDocument(
  asset: PdfAsset | undefined,
  info: PdfFileInfo,
): Promise<PdfDocument> {
  workerThread ??= new Worker(new URL('./pdfWorker', window.location.href));
  const [pdfjs, data] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    fetchPdfBytes(asset, info),
  ]);
  sharedWorker ??= pdfjs.PDFWorker.create({ port: workerThread });
  return pdfjs.getDocument({
    data,
    worker: sharedWorker,
    isEvalSupported: false,
    // The image decoders for scanned pages, which the web build copies here.
    wasmUrl: '/pdfjs/',
  }).promise;
}
