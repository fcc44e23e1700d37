import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { startTransition, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { AppProviders } from './AppProviders';
import { createLaunchStore } from './state/launchStore';
import type { Services } from './state/services';

/** Starts the app with `services`. `overlay` renders above the routes, inside the providers. */
export function launchApp(services: Services, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  // Off by default on the web, where inactive tabs would stay in the keyboard focus order.
  enableScreens();
  const launchStore = createLaunchStore(services);
  const routes = require.context('../app');

  function Root() {
    return (
      <AppProviders launchStore={launchStore}>
        <StatusBar style="auto" />
        <ExpoRoot context={routes} />
        {overlay}
      </AppProviders>
    );
  }

  // An interruptible first render lets the database open in parallel.
  startTransition(() => registerRootComponent(Root));
}
