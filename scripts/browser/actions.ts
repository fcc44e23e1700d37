import type { Page } from '@playwright/test';

// User actions on the web build, shared by the browser tests, benchmarks and screenshots.

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

export const getTextbox = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

export const getHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Inactive screens stay in the DOM, so text is matched among visible elements only. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const getPageCanvas = (page: Page, pageNumber: number) =>
  page
    .getByRole('group', { name: `Page ${pageNumber}`, exact: true })
    .locator('canvas')
    .first();

export const pressButton = (page: Page, name: string | RegExp) =>
  getButton(page, name).first().click();

export const selectRadio = (page: Page, name: string) => getRadio(page, name).click();

export const openTab = (page: Page, name: string) => getTab(page, name).click();

export const selectOption = (page: Page, name: string, label: string) =>
  page.getByRole('combobox', { name }).selectOption({ label });

export async function selectGenericTypeIv(page: Page): Promise<void> {
  await selectRadio(page, 'Type IV');
  await selectOption(page, 'Product', 'Generic Type IV');
  await selectRadio(page, '100/0');
}

export async function enterLightSnow(page: Page, oat = '−5'): Promise<void> {
  await getTextbox(page, 'OAT').fill(oat);
  await selectRadio(page, 'Snow');
  await selectRadio(page, 'Light');
}

/** Opens Result for generic Type IV, 100/0, at −5 °C in light snow. */
export async function calculateLightSnow(page: Page): Promise<void> {
  await selectGenericTypeIv(page);
  await enterLightSnow(page);
  await pressButton(page, 'Calculate');
}

/** Starts the clock from Result. `startDigits` defaults to the current minute. */
export async function startClock(page: Page, startDigits?: string): Promise<void> {
  await pressButton(page, 'Start HOT Clock');
  if (startDigits) await getTextbox(page, /^Start time/).fill(startDigits);
  await pressButton(page, 'Start clock');
  await getButton(page, 'Stop').waitFor();
}

export async function stopClock(page: Page): Promise<void> {
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop clock');
  await getHeading(page, /^No clock running/).waitFor();
}

export const writeClipboard = (page: Page, text: string) =>
  page.evaluate((value) => navigator.clipboard.writeText(value), text);
