import type { Device } from '@/src/state/services';

type UpdateListener = Parameters<Device['onUpdateReady']>[0];

async function registerServiceWorker(scriptUrl: string, listener: UpdateListener): Promise<void> {
  // Without this, the browser may evict the database and the offline cache under storage pressure.
  void navigator.storage.persist();

  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox(scriptUrl);
  function applyUpdate() {
    workbox.addEventListener('controlling', () => window.location.reload());
    workbox.messageSkipWaiting();
  }
  workbox.addEventListener('waiting', () => listener(applyUpdate));
  await workbox.register();

  // An installed app can stay open for weeks. The check rejects while offline, which is expected.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) workbox.update().catch(() => undefined);
  });
}

/** The web build names its service worker in a meta tag. The dev server has none. */
export function onUpdateReady(listener: UpdateListener): void {
  const scriptUrl = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
  if (scriptUrl && 'serviceWorker' in navigator) void registerServiceWorker(scriptUrl, listener);
}
