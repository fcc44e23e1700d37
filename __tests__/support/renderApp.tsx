import { act, renderRouter, screen } from 'expo-router/testing-library';
import { PdfViewStub } from '@/dev/pdfViewStub';
import { AppProviders } from '@/src/AppProviders';
import { SECOND } from '@/src/domain/time';
import { createLaunchStore } from '@/src/state/launchStore';
import type { Services } from '@/src/state/services';
import { createTestDevice, type TestDevice } from './testDevice';

/** Runs pending promises and timers, including one clock tick. */
export const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(SECOND));

interface RenderOptions {
  device?: TestDevice;
  url?: string;
  PdfView?: Services['PdfView'];
}

/** Launches the real routes on `device`, or on a new device. */
export async function renderApp({ device, url = '/', PdfView = PdfViewStub }: RenderOptions = {}) {
  const activeDevice = device ?? (await createTestDevice());
  const launchStore = createLaunchStore({ ...activeDevice.services, PdfView });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders launchStore={launchStore}>{children}</AppProviders>,
  });
  await flushUpdates();
  return activeDevice;
}

export async function relaunchApp(device: TestDevice, closedDuration = 0) {
  screen.unmount();
  device.addTime(closedDuration);
  await renderApp({ device });
}

export async function advanceTime(device: TestDevice, duration: number) {
  device.addTime(duration);
  await flushUpdates();
}
