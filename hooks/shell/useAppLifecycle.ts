import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { startClockTimer } from '@/src/state/clockTimer';
import { openTab } from '../navigation';
import { useApp, useLaunchState } from '../useApp';

/** Runs the clock tick, and opens Clock for a tapped alert or a session running at launch. */
export function useAppLifecycle(): void {
  const app = useApp();
  const pathname = usePathname();
  const isRedirectPending = useLaunchState((state) => state.isClockRedirectPending);
  const completeRedirect = useLaunchState((state) => state.completeClockRedirect);

  useEffect(() => startClockTimer(app), [app]);

  useEffect(() => app.services.scheduler.onAlertTapped(() => openTab('/clock')), [app]);

  useEffect(() => {
    if (!isRedirectPending) return;
    if (pathname === '/') router.navigate('/clock');
    else completeRedirect();
  }, [isRedirectPending, pathname, completeRedirect]);
}
