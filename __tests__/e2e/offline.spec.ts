import fs from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import {
  calculateLightSnow,
  getButton,
  getHeading,
  getPageCanvas,
  pressButton,
  startClock,
  stopClock,
} from '@/scripts/browser/actions';
import { test, waitForOfflineCache } from './fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Calculate').waitFor();
  await waitForOfflineCache(page);
});

test('check 11: a calculation and a PDF that was never opened work offline', async ({
  page,
  server,
}) => {
  server.stop();
  await page.reload();
  await calculateLightSnow(page);
  await pressButton(page, 'View table');
  await expect(getPageCanvas(page, 21)).toBeVisible();
});

test('every route loads offline', async ({ page, server }) => {
  server.stop();
  for (const [url, heading] of Object.entries({
    '/result': 'Result',
    '/compare': 'Compare',
    '/clock': 'Clock',
    '/weather-change': 'Weather changed',
    '/history': 'History',
    '/session/unknown': 'Session',
    '/documents': 'Documents',
    '/document/us-guidance': 'Using holdover times',
    '/settings': 'Settings',
    '/about': 'About',
  })) {
    await page.goto(url);
    await expect(getHeading(page, heading)).toBeVisible();
  }
});

test('the manifest is valid', async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ name: 'Wingclock', display: 'standalone' });
});

test('the app requests persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      document.body.dataset.persist = 'requested';
      return true;
    };
  });
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-persist', 'requested');
});

test.describe('an update', () => {
  const hasWaitingUpdate = (page: Page) =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

  async function publishUpdate(page: Page, siteDirectory: string) {
    fs.appendFileSync(path.join(siteDirectory, 'sw.js'), '// next version');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(() => hasWaitingUpdate(page)).toBe(true);
  }

  test('is applied on request', async ({ page, siteDirectory }) => {
    await publishUpdate(page, siteDirectory);
    await Promise.all([page.waitForEvent('load'), pressButton(page, 'Reload')]);
    expect(await hasWaitingUpdate(page)).toBe(false);
  });

  test('is not offered until the running clock stops', async ({ page, siteDirectory }) => {
    await publishUpdate(page, siteDirectory);
    await calculateLightSnow(page);
    await startClock(page);
    await expect(getButton(page, 'Reload')).toBeHidden();
    await stopClock(page);
    await expect(getButton(page, 'Reload')).toBeVisible();
  });
});
