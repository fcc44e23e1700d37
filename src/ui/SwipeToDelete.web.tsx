import { lazy, Suspense } from 'react';
import { useIsDeferredRender } from './Deferred';
import type { SwipeableRowProps } from './SwipeableRow';

// Gesture Handler and Reanimated are 200 KB (gzip), so they stay out of the entry bundle.
const SwipeableRow = lazy(() => import('./SwipeableRow'));

/** Paints the plain row first, and attaches the gesture in a deferred render. */
export function SwipeToDelete(props: SwipeableRowProps) {
  const hasPainted = useIsDeferredRender();
  if (!hasPainted) return props.children;
  return (
    <Suspense fallback={props.children}>
      <SwipeableRow {...props} />
    </Suspense>
  );
}
