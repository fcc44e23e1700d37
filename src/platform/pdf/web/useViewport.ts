import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  findDominantPage,
  getOffsetForCell,
  type PageLayout,
  type Point,
  type Rect,
} from './geometry';
import { subscribeToPinch } from './pinchGesture';

// Scales are in CSS pixels per PDF point.
const MAX_SCALE = 6;
const MAX_FIT_SCALE = 1.5;
/** The smallest scale at which a table's figures are legible. */
const CELL_SCALE = 1.2;

interface ViewportOptions {
  layout: PageLayout;
  firstPage: number;
  highlight: Rect | null;
  onPageChange: (page: number) => void;
}

/** Controls the zoom and scroll position of a scroll container, and reports its visible rectangle. */
export function useViewport({ layout, firstPage, highlight, onPageChange }: ViewportOptions) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const scaleRef = useRef(0);
  const [viewport, setViewport] = useState<(Rect & { scale: number }) | null>(null);

  const getFitScale = (scroller: HTMLElement) =>
    Math.min(MAX_FIT_SCALE, scroller.clientWidth / layout.width);

  function updateViewport() {
    const scroller = scrollerRef.current;
    const scale = scaleRef.current;
    if (!scroller?.clientWidth || scale === 0) return;
    const rect = {
      x: scroller.scrollLeft / scale,
      y: scroller.scrollTop / scale,
      width: scroller.clientWidth / scale,
      height: scroller.clientHeight / scale,
    };
    setViewport({ ...rect, scale });
    onPageChange(findDominantPage(layout.pages, rect));
  }

  // The content is sized by a CSS variable, so that it is resized before the scroll position is set.
  function setView(scale: number, offset: Point) {
    scaleRef.current = scale;
    scrollerRef.current?.style.setProperty('--point', `${scale}px`);
    scrollerRef.current?.scrollTo(offset.x * scale, Math.ceil(offset.y * scale));
    updateViewport();
  }

  /** `origin` is the point that stays fixed, in pixels from the container's corner. */
  function zoomBy(factor: number, origin?: Point) {
    const scroller = scrollerRef.current;
    const scale = scaleRef.current;
    if (!scroller || scale === 0) return;
    const { x, y } = origin ?? { x: scroller.clientWidth / 2, y: 0 };
    const nextScale = Math.min(MAX_SCALE, Math.max(getFitScale(scroller), scale * factor));
    setView(nextScale, {
      x: (scroller.scrollLeft + x) / scale - x / nextScale,
      y: (scroller.scrollTop + y) / scale - y / nextScale,
    });
  }

  function goToPage(pageNumber: number) {
    const scroller = scrollerRef.current;
    const page = layout.pages[pageNumber - 1];
    if (!scroller || !page) return;
    const scale = scaleRef.current || Math.max(getFitScale(scroller), highlight ? CELL_SCALE : 0);
    const size = { width: scroller.clientWidth / scale, height: scroller.clientHeight / scale };
    const hasHighlight = highlight && pageNumber === firstPage;
    setView(scale, hasHighlight ? getOffsetForCell(page, highlight, size) : { x: 0, y: page.y });
  }

  const handlePinch = useEffectEvent(zoomBy);
  const handleResize = useEffectEvent(() => {
    if (scaleRef.current === 0) goToPage(firstPage);
    else zoomBy(1);
  });

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const observer = new ResizeObserver(() => scroller.clientWidth > 0 && handleResize());
    observer.observe(scroller);
    const unsubscribe = subscribeToPinch(scroller, (factor, origin) => handlePinch(factor, origin));
    return () => {
      observer.disconnect();
      unsubscribe();
    };
  }, []);

  return { scrollerRef, viewport, updateViewport, zoomBy, goToPage };
}
