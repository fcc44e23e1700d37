import { expect, type Page } from '@playwright/test';
import {
  calculateLightSnow,
  getButton,
  getHeading,
  getRadio,
  getVisibleText,
  openTab,
  pressButton,
  selectGenericTypeIv,
  startClock,
  writeClipboard,
} from '@/scripts/browser/actions';
import { setDeviceTime } from '@/scripts/browser/deviceTime';
import { MINUTE } from '@/src/domain/time';
import { START_TIME, test, waitForOfflineCache } from './fixtures';

async function openRunningClock(page: Page) {
  await page.goto('/');
  await calculateLightSnow(page);
  await startClock(page, '0900');
}

test('a clock is still running after a reload', async ({ page }) => {
  await openRunningClock(page);
  await page.reload();
  await expect(getVisibleText(page, 'Until 09:45')).toBeVisible();
});

test('a relaunch opens on the running clock in its current state', async ({ page, context }) => {
  await openRunningClock(page);
  await page.close();
  const nextPage = await context.newPage();
  await setDeviceTime(nextPage, START_TIME + 50 * MINUTE);
  await nextPage.goto('/');
  await expect(getHeading(nextPage, 'Check surfaces')).toBeVisible();
});

test('a second tab waits for the first and then shows its clock', async ({ page, context }) => {
  await openRunningClock(page);
  const secondPage = await context.newPage();
  await setDeviceTime(secondPage, START_TIME + 5 * MINUTE);
  await secondPage.goto('/');
  await expect(getHeading(secondPage, 'Already open in another tab')).toBeVisible();

  await page.close();
  await pressButton(secondPage, 'Try again');
  await expect(getHeading(secondPage, 'Within holdover')).toBeVisible();
});

test('a double tap on Stop does not confirm it', async ({ page }) => {
  await openRunningClock(page);
  await getButton(page, 'Stop').dblclick();
  await pressButton(page, 'Keep running');
  await expect(getHeading(page, 'Within holdover')).toBeVisible();
});

test.describe('on a small screen without notification permission', () => {
  test.use({ viewport: { width: 320, height: 568 }, permissions: [] });

  test('"Alerts off" is visible without scrolling', async ({ page }) => {
    await openRunningClock(page);
    await expect(getVisibleText(page, /^Alerts off$/)).toBeInViewport();
  });

  test('the light scrolls back into view after a weather change', async ({ page }) => {
    await openRunningClock(page);
    await getButton(page, 'Add flight or take-off').scrollIntoViewIfNeeded();
    await pressButton(page, 'Weather changed');
    await getRadio(page, 'Heavy').click();
    await pressButton(page, 'Confirm new weather');
    await expect(getHeading(page, 'No holdover time')).toBeInViewport();
  });
});

test.describe('a limit that passes on another tab', () => {
  test('shows a notification', async ({ page }) => {
    await openRunningClock(page);
    await waitForOfflineCache(page);
    await openTab(page, 'Settings');
    await setDeviceTime(page, START_TIME + 45 * MINUTE);
    const readTitles = () =>
      page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        return (await registration.getNotifications()).map(({ title }) => title);
      });
    await expect.poll(readTitles).toEqual(['Check surfaces: lower limit at 09:45']);
  });

  test('plays a sound', async ({ page }) => {
    await page.addInitScript(() => {
      const { start } = OscillatorNode.prototype;
      OscillatorNode.prototype.start = function recordPlayback() {
        this.addEventListener('ended', () => (document.body.dataset.sound = 'played'));
        start.call(this);
      };
    });
    await openRunningClock(page);
    await openTab(page, 'Settings');
    await setDeviceTime(page, START_TIME + 45 * MINUTE);
    await expect(page.locator('body')).toHaveAttribute('data-sound', 'played');
  });
});

for (const [weather, expectedTapCount] of [
  ['-FZDZ', 4],
  ['-SN', 5],
] as const) {
  test(`a copied ${weather} report gives a running clock in ${expectedTapCount} taps`, async ({
    page,
  }) => {
    await page.goto('/');
    await selectGenericTypeIv(page);
    await writeClipboard(page, `KBUF 121354Z 27008KT 1SM ${weather} OVC009 M05/M07 A2990`);
    const taps = await page.evaluateHandle(() => {
      const counter = { count: 0 };
      window.addEventListener('pointerdown', () => counter.count++, true);
      return counter;
    });

    const controls = [
      getButton(page, 'Paste METAR'),
      ...(weather === '-SN' ? [getRadio(page, 'Day')] : []),
      ...['Calculate', 'Start HOT Clock', 'Start clock'].map((name) => getButton(page, name)),
    ];
    for (const control of controls) {
      await expect(control).toBeInViewport({ ratio: 0.9 });
      await control.click();
    }
    await expect(getHeading(page, 'Within holdover')).toBeVisible();
    expect(await taps.jsonValue()).toEqual({ count: expectedTapCount });
  });
}
