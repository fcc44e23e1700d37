import { expect } from '@playwright/test';
import {
  getPageCanvas,
  getRadio,
  getVisibleText,
  pressButton,
  selectRadio,
} from '@/scripts/browser/actions';
import { test } from './fixtures';

test.describe('the example operator’s build', () => {
  test.use({ build: 'operator' });

  test('locks each preset', async ({ page }) => {
    await page.goto('/settings');
    await expect(getVisibleText(page, 'Set by Example Air')).toHaveCount(4);
    await expect(getRadio(page, 'Canadian')).toBeDisabled();
  });

  test('offers only the listed fluids', async ({ page }) => {
    await page.goto('/');
    await selectRadio(page, 'Type IV');
    await expect(getRadio(page, 'Type II')).toBeHidden();
    await expect(
      page.getByRole('combobox', { name: 'Product' }).locator('option:enabled'),
    ).toHaveText(['Generic Type IV', 'Kilfrost ABC-S Plus']);
  });

  test('searches the operator’s own PDF', async ({ page }) => {
    await page.goto('/documents');
    await pressButton(page, /^Example Air winter manual/);
    await pressButton(page, 'Search');
    await page.keyboard.type('radio frequency');
    await pressButton(page, /^Page 2/);
    await expect(getPageCanvas(page, 2)).toBeInViewport({ ratio: 0.9 });
  });
});

test('a later build for no operator has no locks', async ({ page }) => {
  await page.goto('/settings');
  await expect(getRadio(page, 'Canadian')).toBeEnabled();
  await expect(page.getByText('Example Air')).toHaveCount(0);
});
