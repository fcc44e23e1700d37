import type { Page } from '@playwright/test';

const STEP_COUNT = 12;

/** `getTouchPoints` gives the position of each finger as `progress` goes from 0 to 1. */
export async function performTouchGesture(
  page: Page,
  getTouchPoints: (progress: number) => { x: number; y: number }[],
) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
