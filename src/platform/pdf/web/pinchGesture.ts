import type { Point } from './geometry';

const WHEEL_DELTA_PER_DOUBLING = 150;

/** Calls `onPinch` for each step of a touch or trackpad pinch. Returns an unsubscribe function. */
export function subscribeToPinch(
  element: HTMLElement,
  onPinch: (factor: number, origin: Point) => void,
): () => void {
  const controller = new AbortController();
  const options = { passive: false, signal: controller.signal };
  let previousDistance: number | null = null;

  function emitPinch(factor: number, clientX: number, clientY: number) {
    const { left, top } = element.getBoundingClientRect();
    onPinch(factor, { x: clientX - left, y: clientY - top });
  }

  function handleTouch(event: TouchEvent) {
    const [first, second] = Array.from(event.touches);
    if (!first || !second) {
      previousDistance = null;
      return;
    }
    if (event.cancelable) event.preventDefault();
    const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
    if (previousDistance) {
      emitPinch(
        distance / previousDistance,
        (first.clientX + second.clientX) / 2,
        (first.clientY + second.clientY) / 2,
      );
    }
    previousDistance = distance;
  }

  // Browsers report a trackpad pinch as a wheel event with ctrlKey set.
  function handleWheel(event: WheelEvent) {
    if (!event.ctrlKey) return;
    event.preventDefault();
    emitPinch(2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING), event.clientX, event.clientY);
  }

  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const) {
    element.addEventListener(type, handleTouch, options);
  }
  element.addEventListener('wheel', handleWheel, options);
  return () => controller.abort();
}
