import { Workbox } from 'workbox-window';
import type { Device } from '@/src/state/services';

/** Registers the service worker. The web build names it in a meta tag; the dev server has none. */
export const onUpdateReady: Device['onUpdateReady'] = (listener) => {
  const scriptUrl = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
  if (!scriptUrl || !('serviceWorker' in navigator)) return;

  // Without this, the browser may evict the database and the offline cache under storage pressure.
  void navigator.storage.persist();

  const workbox = new Workbox(scriptUrl);
  function applyUpdate() {
    workbox.addEventListener('controlling', () => window.location.reload());
    workbox.messageSkipWaiting();
  }
  workbox.addEventListener('waiting', () => listener(applyUpdate));
  void workbox.register();

  // An installed app can stay open for weeks. The check rejects while offline, which is expected.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) workbox.update().catch(() => undefined);
  });
};
