import { useRef } from 'react';

/** Returns a callback that runs `action`, ignoring calls made while a run is pending. */
export function useNonReentrantAction(action: () => Promise<void>): () => void {
  const isPending = useRef(false);
  return () => {
    if (isPending.current) return;
    isPending.current = true;
    void action().finally(() => {
      isPending.current = false;
    });
  };
}
