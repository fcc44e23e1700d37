import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { assertByteLength, requireAsset, type PdfAsset, type PdfFileInfo } from './pdfAsset';

/** File names are `<document>-<content hash>.pdf`. */
const getDocumentName = (fileName: string) => fileName.slice(0, fileName.lastIndexOf('-'));

/** Returns the URI of the PDF in the document directory, copying it there on first use. */
export async function getLocalPdfUri(
  asset: PdfAsset | undefined,
  info: PdfFileInfo,
): Promise<string> {
  const bundledAsset = Asset.fromModule(requireAsset(asset, info));
  const directory = new Directory(Paths.document, 'documents');
  const file = new File(directory, info.file);
  if (file.exists && file.size === info.byteLength) return file.uri;

  directory.create({ idempotent: true });
  // Removes a truncated copy, and any copy of this document from another data version.
  for (const entry of directory.list()) {
    if (getDocumentName(entry.name) === getDocumentName(info.file)) entry.delete();
  }

  const { localUri } = await bundledAsset.downloadAsync();
  if (!localUri) throw new Error(`PDF asset "${info.file}" has no localUri`);
  await new File(localUri).copy(file);
  assertByteLength(file.size, info);
  return file.uri;
}
