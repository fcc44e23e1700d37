import { useDeferredValue, type PropsWithChildren } from 'react';

/** False during the first render, then true in an interruptible background render. */
export const useIsDeferredRender = () => useDeferredValue(true, false);

/** Mounts `children` after the rest of the screen has painted, so that a tap responds sooner. */
export function Deferred({ children }: PropsWithChildren) {
  return useIsDeferredRender() ? children : null;
}
