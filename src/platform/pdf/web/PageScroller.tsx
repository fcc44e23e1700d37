import { useImperativeHandle, useMemo, type CSSProperties } from 'react';
import { VIEWER } from '@/constants/documents';
import type { PdfViewProps } from '@/src/state/services';
import { toCssLength, toCssRect } from './cssRect';
import { getVisibleTiles, intersectsRect, layOutPages } from './geometry';
import type { PdfDocument } from './openPdfDocument';
import { PageTile } from './PageTile';
import { useViewport } from './useViewport';

/** In CSS pixels. At a pixel ratio of 3, a tile stays under the 16-megapixel canvas limit of iOS. */
const TILE_SIZE = 1200;

const STYLES = {
  scroller: {
    flex: '1 1 0',
    overflow: 'auto',
    overflowAnchor: 'none',
    touchAction: 'pan-x pan-y',
    background: '#74819633',
  },
  page: { background: 'white' },
  highlight: { outline: '3px solid #0a5cc2', background: '#0a5cc226', borderRadius: 2 },
} satisfies Record<string, CSSProperties>;

/** Renders only the pages, and only the tiles of those pages, that are in the viewport. */
export function PageScroller({
  ref,
  pdf,
  info,
  firstPage,
  highlight,
  onPageChange,
  onFailure,
}: PdfViewProps & { pdf: PdfDocument | null }) {
  const layout = useMemo(() => layOutPages(info.pageSizes), [info]);
  const { scrollerRef, viewport, updateViewport, zoomBy, goToPage } = useViewport({
    layout,
    firstPage,
    highlight,
    onPageChange,
  });
  useImperativeHandle(ref, () => ({ goToPage, zoomBy }));

  const contentStyle: CSSProperties = {
    position: 'relative',
    margin: '0 auto',
    width: toCssLength(layout.width),
    height: toCssLength(layout.height),
    // Lets the last page scroll to the top of the viewport.
    minHeight: `calc(${toCssLength(layout.pages.at(-1)?.y ?? 0)} + 100%)`,
  };

  return (
    <div
      ref={scrollerRef}
      role="region"
      aria-label={VIEWER.pages}
      tabIndex={0}
      onScroll={updateViewport}
      style={STYLES.scroller}
    >
      <div style={contentStyle}>
        {layout.pages.map((page, index) => {
          if (!viewport || !intersectsRect(page, viewport)) return null;
          const pageNumber = index + 1;
          return (
            <div
              key={pageNumber}
              role="group"
              aria-label={VIEWER.page(pageNumber)}
              style={{ ...toCssRect(page), ...STYLES.page }}
            >
              {pdf &&
                getVisibleTiles(page, viewport, TILE_SIZE / viewport.scale).map(
                  ({ key, ...tile }) => (
                    <PageTile
                      key={key}
                      {...tile}
                      pdf={pdf}
                      pageNumber={pageNumber}
                      scale={viewport.scale}
                      onFailure={onFailure}
                    />
                  ),
                )}
              {highlight && pageNumber === firstPage && (
                <div
                  role="img"
                  aria-label={VIEWER.usedCell}
                  style={{ ...toCssRect(highlight), ...STYLES.highlight }}
                />
              )}
            </div>
          );
        })}
      </div>
    </div>
  );
}
