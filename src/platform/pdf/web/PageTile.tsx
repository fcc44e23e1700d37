import { useEffect, useEffectEvent, useRef } from 'react';
import { toCssRect } from './cssRect';
import type { Rect } from './geometry';
import type { PdfDocument } from './openPdfDocument';

const RERENDER_DEBOUNCE_MS = 120;

interface Tile extends Rect {
  pdf: PdfDocument;
  pageNumber: number;
  /** CSS pixels per PDF point. */
  scale: number;
}

async function renderTile(
  { pdf, pageNumber, scale, ...rect }: Tile,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  signal.throwIfAborted();
  const pixelScale = scale * window.devicePixelRatio;
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(rect.width * pixelScale);
  canvas.height = Math.ceil(rect.height * pixelScale);
  Object.assign(canvas.style, toCssRect(rect));

  const viewport = page.getViewport({
    scale: pixelScale,
    offsetX: -rect.x * pixelScale,
    offsetY: -rect.y * pixelScale,
  });
  const task = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => task.cancel());
  await task.promise;
  return canvas;
}

/** During a zoom the previous canvas stays in place, stretched, until its replacement is complete. */
export function PageTile({
  pdf,
  pageNumber,
  scale,
  x,
  y,
  width,
  height,
  onFailure,
}: Tile & { onFailure: () => void }) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const container = containerRef.current;
    const controller = new AbortController();
    function replaceCanvas() {
      renderTile({ pdf, pageNumber, scale, x, y, width, height }, controller.signal).then(
        (canvas) => container?.replaceChildren(canvas),
        () => !controller.signal.aborted && reportFailure(),
      );
    }
    const timeout = setTimeout(
      replaceCanvas,
      container?.hasChildNodes() ? RERENDER_DEBOUNCE_MS : 0,
    );
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [pdf, pageNumber, scale, x, y, width, height]);

  return <div ref={containerRef} />;
}
