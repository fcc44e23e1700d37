import type { PropsWithChildren } from 'react';
import { APP } from '@/constants/app';
import { LaunchContext, type LaunchStore } from './state/launchStore';
import { UiProvider } from './ui/UiProvider';

export function AppProviders({
  launchStore,
  children,
}: PropsWithChildren<{ launchStore: LaunchStore }>) {
  return (
    <LaunchContext value={launchStore}>
      <UiProvider labels={APP}>{children}</UiProvider>
    </LaunchContext>
  );
}
