// All values are in PDF points, measured from the top left corner of the stack of pages.

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

const PAGE_GAP = 8;

/** Stacks the pages vertically, centered. */
export function layOutPages(pageSizes: readonly (readonly [number, number])[]) {
  const width = Math.max(...pageSizes.map(([pageWidth]) => pageWidth));
  let height = 0;
  const pages = pageSizes.map(([pageWidth, pageHeight]): Rect => {
    const y = height;
    height += pageHeight + PAGE_GAP;
    return { x: (width - pageWidth) / 2, y, width: pageWidth, height: pageHeight };
  });
  return { width, height, pages };
}

export type PageLayout = ReturnType<typeof layOutPages>;

export const intersectsRect = (first: Rect, second: Rect) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

/** The 1-based number of the page with the most visible height. The upper page wins a tie. */
export function findDominantPage(pages: Rect[], viewport: Rect): number {
  const visibleHeights = pages.map(({ y, height }) =>
    Math.round(Math.min(y + height, viewport.y + viewport.height) - Math.max(y, viewport.y)),
  );
  return visibleHeights.indexOf(Math.max(...visibleHeights)) + 1;
}

/** Splits `page` into squares of `tileSize`, and returns those in `viewport`, relative to `page`. */
export function getVisibleTiles(page: Rect, viewport: Rect, tileSize: number) {
  const tiles: (Rect & { key: string })[] = [];
  for (let row = 0; row * tileSize < page.height; row++) {
    for (let column = 0; column * tileSize < page.width; column++) {
      const x = column * tileSize;
      const y = row * tileSize;
      const size = {
        width: Math.min(tileSize, page.width - x),
        height: Math.min(tileSize, page.height - y),
      };
      if (intersectsRect({ x: page.x + x, y: page.y + y, ...size }, viewport)) {
        tiles.push({ key: `${row}:${column}`, x, y, ...size });
      }
    }
  }
  return tiles;
}

/** The scroll position that centers `cell` (relative to `page`) without scrolling past the page. */
export function getOffsetForCell(
  page: Rect,
  cell: Rect,
  viewport: Pick<Rect, 'width' | 'height'>,
): Point {
  const centeredY = cell.y + (cell.height - viewport.height) / 2;
  return {
    x: page.x + cell.x + (cell.width - viewport.width) / 2,
    y: page.y + Math.max(0, Math.min(centeredY, page.height - viewport.height)),
  };
}
