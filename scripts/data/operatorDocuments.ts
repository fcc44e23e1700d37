import fs from 'node:fs';
import path from 'node:path';
import { InputError } from '../common/command';
import type { BuiltDocument, PdfContent } from '../documents/builtDocument';
import { AUTHORITY_IDS } from '../season/authorities';
import type { OperatorConfig } from './operatorFile';

async function readPdf(file: string): Promise<PdfContent> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const bytes = fs.readFileSync(file);
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS })
    .promise;
  const content: PdfContent = { bytes, pageSizes: [], pageTexts: [], placements: {} };
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    content.pageSizes.push([width, height]);
    content.pageTexts.push(
      items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join(''),
    );
  }
  await pdf.destroy();
  return content;
}

/** The operator's own PDFs. One that names no authority is listed under each. */
export async function readOperatorDocuments({
  documents,
  fileName,
}: OperatorConfig): Promise<BuiltDocument[]> {
  const read = documents.map(async ({ file, title, category, authority }, at) => {
    const content = await readPdf(file).catch((error: unknown) => {
      const cause = (error as Error).message;
      throw new InputError(
        `${fileName}: documents[${at}].file: "${path.basename(file)}" cannot be read as a PDF (${cause})`,
      );
    });
    return (authority ? [authority] : AUTHORITY_IDS).map((authorityId) => ({
      name: `operator-${at + 1}`,
      authorityId,
      title,
      category,
      ...content,
    }));
  });
  return (await Promise.all(read)).flat();
}
