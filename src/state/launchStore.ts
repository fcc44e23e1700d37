import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';
import { openApp, type App } from './openApp';
import { launchFailureOf, type LaunchFailure } from './openData';
import type { Services } from './services';

interface LaunchState {
  app: App | null;
  failure: LaunchFailure | null;
  /** Whether a clock was running at launch and the app has yet to leave its first route. */
  isClockRedirectPending: boolean;
  /** Switches to a newer version of the app that is waiting. */
  applyUpdate: (() => void) | null;
  open: () => Promise<void>;
  completeClockRedirect: () => void;
}

/** Starts to open the app at once, so that the database opens while the screens load. */
export function createLaunchStore(services: Services) {
  const store = createStore<LaunchState>((set) => ({
    app: null,
    failure: null,
    isClockRedirectPending: false,
    applyUpdate: null,

    open: async () => {
      set({ failure: null });
      try {
        const app = await openApp(services);
        set({ app, isClockRedirectPending: app.clock.getState().running !== null });
      } catch (error) {
        set({ failure: launchFailureOf(error) });
      }
    },

    completeClockRedirect: () => set({ isClockRedirectPending: false }),
  }));

  services.device.onUpdateReady((applyUpdate) => store.setState({ applyUpdate }));
  void store.getState().open();
  return store;
}

export type LaunchStore = ReturnType<typeof createLaunchStore>;

export const LaunchContext = createContext<LaunchStore | null>(null);
