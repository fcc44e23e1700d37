import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getHeading, getRadio, getTextbox } from '@/scripts/browser/actions';
import { visitScreens } from '@/scripts/browser/visitScreens';
import { test } from './fixtures';

const MAX_TAB_PRESSES = 40;

async function findViolations(page: Page): Promise<string[]> {
  // Deferred content has rendered once the page is idle.
  await page.evaluate(
    () => new Promise<void>((resolve) => requestIdleCallback(() => resolve(), { timeout: 500 })),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function pressTabUntilFocused(page: Page, target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${target} was not focused after ${MAX_TAB_PRESSES} Tab presses`);
}

for (const [colorScheme, viewport] of [
  ['light', { width: 390, height: 844 }],
  ['dark', { width: 390, height: 844 }],
  ['light', { width: 320, height: 568 }],
] as const) {
  test.describe(`${colorScheme}, ${viewport.width} px wide`, () => {
    test.use({ colorScheme, viewport });

    test('axe finds no violation on any screen or dialog', async ({ page }) => {
      test.slow();
      await visitScreens(page, async (name) => {
        expect.soft(await findViolations(page), name).toEqual([]);
      });
    });
  });
}

test('a clock can be started, stopped and deleted by keyboard', async ({ page }) => {
  await page.goto('/');
  const steps: [Locator, string][] = [
    [getRadio(page, 'Type IV'), ' '],
    [page.getByRole('combobox', { name: 'Product' }), 'G'],
    [getRadio(page, '100/0'), ' '],
    [getTextbox(page, 'OAT'), '-5'],
    [getRadio(page, 'Snow'), ' '],
    [getRadio(page, 'Light'), ' '],
    ...[
      'Calculate',
      'View table',
      'Back',
      'Start HOT Clock',
      'Start clock',
      'Stop',
      'Stop clock',
      'History',
      /^Delete \d/,
      'Delete session',
    ].map((name): [Locator, string] => [getButton(page, name), '\n']),
  ];
  for (const [target, keys] of steps) {
    await pressTabUntilFocused(page, target);
    await page.keyboard.type(keys);
  }
  await expect(getHeading(page, 'No sessions yet.')).toBeVisible();
});
