import fs from 'node:fs';

export interface TextItem {
  text: string;
  /** The item's center, in points from the page's top left corner. */
  x: number;
  y: number;
}

async function readTextItems(file: string): Promise<TextItem[][]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(fs.readFileSync(file)), verbosity: 0 })
    .promise;
  const pages: TextItem[][] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const pageHeight = page.getViewport({ scale: 1 }).height;
    const { items } = await page.getTextContent();
    pages.push(
      items
        .filter((item) => 'str' in item)
        .map(({ str, transform, width, height }) => ({
          text: str,
          x: transform[4] + width / 2,
          y: pageHeight - transform[5] - height / 2,
        })),
    );
  }
  return pages;
}

void readTextItems(process.argv[2]!).then((pages) => console.log(JSON.stringify(pages)));
