import type { Page } from '@playwright/test';

/**
 * Makes `Date.now` continue from `time`, in the current document and after any reload.
 * Playwright's own clock is unsuitable: its `Date` cannot be subclassed, which breaks `TZDate`.
 */
export async function setDeviceTime(page: Page, time: number): Promise<void> {
  const script = `Date.now = () => new Date().getTime() + ${time - Date.now()};`;
  await page.addInitScript(script);
  // The app reads the time when the page becomes visible, without waiting for its next tick.
  await page.evaluate(`${script} document.dispatchEvent(new Event('visibilitychange'));`);
}
