import fs from 'node:fs';
import { expect } from '@playwright/test';
import {
  calculateLightSnow,
  getButton,
  getHeading,
  pressButton,
  startClock,
  stopClock,
} from '@/scripts/browser/actions';
import { test } from './fixtures';
import { performTouchGesture } from './touchGesture';

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await calculateLightSnow(page);
  await startClock(page, '0900');
  await stopClock(page);
  await pressButton(page, 'History');
});

test('check 10: a record deleted by a swipe stays deleted after a reload', async ({ page }) => {
  // Retried because the gesture code loads on demand.
  await expect(async () => {
    const { y } = (await getButton(page, /Generic Type IV/).boundingBox())!;
    await performTouchGesture(page, (progress) => [{ x: 300 - 200 * progress, y: y + 40 }]);
    await expect(getButton(page, 'Delete session')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await pressButton(page, 'Delete session');
  await expect(getHeading(page, 'No sessions yet.')).toBeVisible();
  await page.reload();
  await expect(getHeading(page, 'No sessions yet.')).toBeVisible();
});

test('Export downloads a CSV file', async ({ page }) => {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  expect(fs.readFileSync(await (await download).path(), 'utf8')).toMatch(
    /\n2027-01-12T14:00:00Z,.*Generic Type IV/,
  );
});
