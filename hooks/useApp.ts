import { useContext } from 'react';
import { useStore } from 'zustand';
import { LaunchContext, type LaunchStore } from '@/src/state/launchStore';
import type { App } from '@/src/state/openApp';

type LaunchState = ReturnType<LaunchStore['getState']>;

export function useLaunchState<T>(selector: (state: LaunchState) => T): T {
  const store = useContext(LaunchContext);
  if (!store) throw new Error('useLaunchState must be called inside LaunchContext');
  return useStore(store, selector);
}

/** The stores and services. Routes render only after the app has opened. */
export function useApp(): App {
  const app = useLaunchState((state) => state.app);
  if (!app) throw new Error('useApp was called before openApp resolved');
  return app;
}
