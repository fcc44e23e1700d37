import { expect } from '@playwright/test';
import {
  calculateLightSnow,
  getButton,
  getHeading,
  getVisibleText,
  pressButton,
  selectRadio,
  startClock,
} from '@/scripts/browser/actions';
import { test } from './fixtures';

test.use({ build: 'dev' });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await calculateLightSnow(page);
  await startClock(page, '0900');
  await pressButton(page, 'Developer controls');
});

test('the clock can be advanced', async ({ page }) => {
  await pressButton(page, '+1 h');
  await pressButton(page, 'Close');
  await expect(getHeading(page, 'Check surfaces')).toBeVisible();
});

test('the recording scheduler lists pending alerts', async ({ page }) => {
  await selectRadio(page, 'Recording');
  await expect(getVisibleText(page, 'Pending: Holdover expired at 10:35')).toBeVisible();
});

test('notification permission can be denied', async ({ page }) => {
  await selectRadio(page, 'Denied');
  await pressButton(page, 'Close');
  await expect(getVisibleText(page, /^Alerts are off/)).toBeVisible();
});

test('sample history can be loaded', async ({ page }) => {
  await pressButton(page, 'Load 10');
  await pressButton(page, 'Close');
  await pressButton(page, 'History');
  await expect(getButton(page, /^Delete.*XMP101/)).toBeVisible();
});
