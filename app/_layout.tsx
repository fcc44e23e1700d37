import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppNavigator } from '@/components/shell/AppNavigator';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { CRASH, LAUNCH_FAILURES } from '@/constants/app';
import { useLaunchState } from '@/hooks/useApp';
import { LoadingState } from '@/src/ui/EmptyState';
import { useBundledFonts } from '@/src/ui/useBundledFonts';

/** Puts the tabs under any screen that is opened by a link. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const areFontsReady = useBundledFonts();
  const isAppOpen = useLaunchState((state) => state.app !== null);
  const failure = useLaunchState((state) => state.failure);
  const openApp = useLaunchState((state) => state.open);
  const isReady = areFontsReady && (isAppOpen || failure !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return <LoadingState />;
  if (failure)
    return <FailureScreen {...LAUNCH_FAILURES[failure]} onAction={() => void openApp()} />;
  return <AppNavigator />;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return <FailureScreen {...CRASH} onAction={() => void retry()} />;
}
