import type { Page } from '@playwright/test';
import { DAY, MINUTE } from '@/src/domain/time';
import {
  enterLightSnow,
  getButton,
  getHeading,
  getPageCanvas,
  getTextbox,
  openTab,
  pressButton,
  selectGenericTypeIv,
  selectOption,
  selectRadio,
  startClock,
  stopClock,
  writeClipboard,
} from './actions';
import { setDeviceTime } from './deviceTime';

const START_TIME = Date.parse('2027-01-12T14:02:00Z');
const REPORT = 'KBUF 121354Z 27018G28KT 3/4SM -SN OVC009 M03/M04 A2990 RMK AO2 T10331039';

type OnScreen = (name: string) => Promise<void>;

async function visitEmptyStates(page: Page, onScreen: OnScreen) {
  await getButton(page, 'Calculate').waitFor();
  await onScreen('calculator-empty');
  await pressButton(page, 'Calculate');
  await onScreen('calculator-errors');
  await openTab(page, 'Clock');
  await onScreen('clock-empty');
  await pressButton(page, 'History');
  await getHeading(page, 'No sessions yet.').waitFor();
  await onScreen('history-empty');
  await pressButton(page, 'Back');
}

async function visitSettings(page: Page, onScreen: OnScreen) {
  await openTab(page, 'Settings');
  await onScreen('settings');
  await selectRadio(page, 'Canadian');
  await onScreen('settings-provisional');
  await pressButton(page, 'Cancel');
  await selectRadio(page, 'UTC');
  await pressButton(page, 'Clear history');
  await onScreen('settings-clear-history');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'About Wingclock');
  await onScreen('about');
  await pressButton(page, 'Back');
}

async function visitWeatherInputs(page: Page, onScreen: OnScreen) {
  await openTab(page, 'Calculator');
  await selectGenericTypeIv(page);
  await writeClipboard(page, REPORT.replace('121354Z', '121054Z'));
  await pressButton(page, 'Paste METAR');
  await getTextbox(page, 'METAR or SPECI').waitFor();
  await onScreen('report-editor');
  await getTextbox(page, 'METAR or SPECI').fill(REPORT);
  await pressButton(page, 'Use report');
  await selectRadio(page, 'Night');
  await onScreen('calculator-report');
  await pressButton(page, 'Calculate');
  await onScreen('result-report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove the report');

  await selectOption(page, 'Product', 'Kilfrost ABC-S Plus');
  await getTextbox(page, 'OAT').fill('−4');
  await selectOption(page, 'More conditions', 'Ice pellets or small hail');
  await selectRadio(page, 'Light');
  await selectOption(page, 'Mixed with', 'Nothing else');
  await getTextbox(page, 'Rotation speed').fill('135');
  await onScreen('calculator-pellets');
  await pressButton(page, 'Calculate');
  await onScreen('result-allowance');
  await pressButton(page, 'Back');
}

async function visitRefusals(page: Page, onScreen: OnScreen) {
  await enterLightSnow(page, '−30');
  await pressButton(page, 'Calculate');
  await onScreen('result-below-lout');
  await pressButton(page, 'Back');
  await enterLightSnow(page, '12');
  await selectRadio(page, 'Heavy');
  await pressButton(page, 'Calculate');
  await onScreen('result-sign-check');
  await pressButton(page, /^No,/);
  await onScreen('result-no-guidance');
  await startClock(page, '1120');
  await onScreen('clock-grey');
  await stopClock(page);
}

async function visitResultAndDocuments(page: Page, onScreen: OnScreen) {
  await openTab(page, 'Calculator');
  await selectGenericTypeIv(page);
  await enterLightSnow(page);
  await onScreen('calculator');
  await pressButton(page, 'Compare');
  await onScreen('compare');
  await pressButton(page, 'Back');
  await pressButton(page, 'Calculate');
  await onScreen('result');
  await pressButton(page, 'All notes');
  await onScreen('result-notes');
  await pressButton(page, 'Close');
  await pressButton(page, 'View table');
  await getPageCanvas(page, 21).waitFor();
  await onScreen('viewer');
  await pressButton(page, 'Search');
  await getTextbox(page, 'Search this document').fill('kilfrost');
  await onScreen('viewer-search');
  await pressButton(page, 'Back');
}

async function visitClock(page: Page, onScreen: OnScreen) {
  async function setElapsed(duration: number, state: string) {
    await setDeviceTime(page, START_TIME + duration);
    await getHeading(page, state).waitFor();
  }
  await pressButton(page, 'Start HOT Clock');
  await getTextbox(page, /^Start time/).fill('14:02');
  await onScreen('start-time');
  await pressButton(page, 'Start clock');
  await getButton(page, 'Stop').waitFor();
  await setElapsed(12.4 * MINUTE, 'Within holdover');
  await onScreen('clock-green');
  await pressButton(page, 'Weather changed');
  await selectRadio(page, 'Moderate');
  await onScreen('weather-change');
  await pressButton(page, 'Back');
  await setElapsed(58.6 * MINUTE, 'Check surfaces');
  await onScreen('clock-amber');
  await pressButton(page, 'Edit start time');
  await pressButton(page, 'One minute later');
  await onScreen('edit-start-time');
  await pressButton(page, 'Save start time');
  await openTab(page, 'Documents');
  await onScreen('documents');
  await openTab(page, 'Calculator');
  await enterLightSnow(page);
  await pressButton(page, 'Calculate');
  await pressButton(page, 'Start HOT Clock');
  await onScreen('second-clock');
  await pressButton(page, /^The weather changed/);
  await selectRadio(page, 'Moderate');
  await pressButton(page, 'Confirm new weather');
  await getHeading(page, 'Holdover expired').waitFor();
  await onScreen('clock-red');
}

async function visitHistory(page: Page, onScreen: OnScreen) {
  await pressButton(page, 'Add flight or take-off');
  await getTextbox(page, 'Flight number').fill('XMP214');
  await getTextbox(page, /^Take-off time/).fill('1431');
  await onScreen('flight');
  await pressButton(page, 'Save');
  await pressButton(page, 'Stop');
  await onScreen('stop-clock');
  await pressButton(page, 'Stop clock');
  await pressButton(page, 'History');
  await getButton(page, /^Delete.*XMP214/).waitFor();
  await onScreen('history');
  await pressButton(page, /XMP214/);
  await getHeading(page, 'As started').waitFor();
  await onScreen('session');
  await pressButton(page, 'Delete');
  await onScreen('delete-session');
}

async function visitErrorStates(page: Page, onScreen: OnScreen) {
  const headingsByPath = {
    '/unknown': 'Not found',
    '/session/unknown': 'No such session',
    '/document/unknown': 'No such document',
    '/result': 'Nothing to show yet',
  };
  for (const [path, heading] of Object.entries(headingsByPath)) {
    await page.goto(path);
    await getHeading(page, heading).waitFor();
    await onScreen(`link${path.replaceAll('/', '-')}`);
  }
  await pressButton(page, 'Go to Calculator');
  await setDeviceTime(page, START_TIME + 365 * DAY);
  await enterLightSnow(page);
  await pressButton(page, 'Calculate');
  await getHeading(page, /has ended$/).waitFor();
  await onScreen('season-ended');
}

/**
 * Opens every screen and dialog in turn, and calls `onScreen` at each. `page` needs a fresh
 * context with `baseURL` set and the notification and clipboard permissions granted.
 */
export async function visitScreens(page: Page, onScreen: OnScreen): Promise<void> {
  await setDeviceTime(page, START_TIME);
  await page.goto('/');
  await visitEmptyStates(page, onScreen);
  await visitSettings(page, onScreen);
  await visitWeatherInputs(page, onScreen);
  await visitRefusals(page, onScreen);
  await visitResultAndDocuments(page, onScreen);
  await visitClock(page, onScreen);
  await visitHistory(page, onScreen);
  await visitErrorStates(page, onScreen);
}
