import fs from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import {
  calculateLightSnow,
  getHeading,
  getPageCanvas,
  getTextbox,
  openTab,
  pressButton,
  selectRadio,
} from '@/scripts/browser/actions';
import { test } from './fixtures';
import { performTouchGesture } from './touchGesture';

async function openHoldoverTables(page: Page) {
  await page.goto('/document/us-holdover');
  await getPageCanvas(page, 1).waitFor();
}

test('check 4: the Canadian authority opens the Canadian files', async ({ page }) => {
  await page.goto('/settings');
  await selectRadio(page, 'Canadian');
  await pressButton(page, 'Use provisional figures');
  await openTab(page, 'Documents');
  await pressButton(page, /^Standard holdover times/);
  await expect(page).toHaveURL('/document/ca-holdover');
  await expect(getPageCanvas(page, 1)).toBeVisible();
});

test('check 12: "View table" shows the referenced page with its cell in view', async ({ page }) => {
  await page.goto('/');
  await calculateLightSnow(page);
  await pressButton(page, 'View table');
  await expect(getPageCanvas(page, 21)).toBeInViewport();
  await expect(getTextbox(page, 'Page number')).toHaveValue('21');
  await expect(page.getByRole('img', { name: 'The cell that was used' })).toBeInViewport({
    ratio: 0.99,
  });
});

test('only the pages in view are drawn', async ({ page }) => {
  await openHoldoverTables(page);
  await expect(page.locator('canvas')).toHaveCount(3);
});

test('the last page can be reached by number', async ({ page }) => {
  await openHoldoverTables(page);
  await getTextbox(page, 'Page number').fill('53');
  await page.keyboard.press('Enter');
  await expect(getPageCanvas(page, 53)).toBeInViewport();
  await expect(getTextbox(page, 'Page number')).toHaveValue('53');
});

test('a search hit scrolls to its page', async ({ page }) => {
  await openHoldoverTables(page);
  await pressButton(page, 'Search');
  await page.keyboard.type('eco-shield');
  await pressButton(page, /^Page 41/);
  await expect(getPageCanvas(page, 41)).toBeInViewport();
});

test.describe('zoom', () => {
  test.use({ hasTouch: true });

  const readCanvasWidth = async (page: Page) =>
    Number(await getPageCanvas(page, 1).getAttribute('width'));

  test('the button redraws the page at the new resolution', async ({ page }) => {
    await openHoldoverTables(page);
    await pressButton(page, 'Zoom in');
    await expect.poll(() => readCanvasWidth(page)).toBeCloseTo(390 * 1.4, -1);
  });

  test('a pinch redraws the page at the new resolution', async ({ page }) => {
    await openHoldoverTables(page);
    await performTouchGesture(page, (progress) => [
      { x: 145 - 50 * progress, y: 200 },
      { x: 245 + 50 * progress, y: 200 },
    ]);
    await expect.poll(() => readCanvasWidth(page)).toBeCloseTo(390 * 2, -1);
  });
});

for (const [name, damageFile] of Object.entries({
  empty: (file: string) => fs.truncateSync(file, 0),
  truncated: (file: string) => fs.truncateSync(file, 5000),
  // A single-page host answers a request for a missing file with index.html.
  missing: (file: string) => fs.writeFileSync(file, '<!doctype html>'),
  corrupt: (file: string) => fs.writeFileSync(file, Buffer.alloc(fs.statSync(file).size)),
})) {
  test(`a PDF that is ${name} shows the reinstall message`, async ({ page, siteDirectory }) => {
    const pdfDirectory = path.join(siteDirectory, 'assets/generated');
    for (const file of fs.readdirSync(pdfDirectory)) damageFile(path.join(pdfDirectory, file));
    await page.goto('/document/us-holdover');
    await expect(getHeading(page, 'Document unavailable. Reinstall data package.')).toBeVisible();
  });
}
