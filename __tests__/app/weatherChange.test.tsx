import { screen } from 'expo-router/testing-library';
import { MINUTE } from '@/src/domain/time';
import { createPackageWithoutFluid } from '../support/fixtureSeason';
import { advanceTime, relaunchApp } from '../support/renderApp';
import {
  calculateSnow,
  changeSetting,
  changeSnowIntensity,
  enterLightPellets,
  enterSnow,
  getButton,
  getRadio,
  pressButton,
  renderRunningClock,
  selectRadio,
  typeText,
} from '../support/userActions';

test('shows the old and new times before confirmation', async () => {
  await renderRunningClock();
  await pressButton('Weather changed');
  await selectRadio('Moderate');
  expect(screen.getByText('45–95 min')).toBeVisible();
  expect(screen.getByText('25–45 min')).toBeVisible();
});

test('moderate snow after 30 minutes turns the light amber', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, 30 * MINUTE);
  await changeSnowIntensity('Moderate');
  expect(screen.getByLabelText('Amber light')).toBeVisible();
});

test('a return to light snow adds no time', async () => {
  await renderRunningClock();
  await changeSnowIntensity('Moderate');
  await changeSnowIntensity('Light');
  expect(screen.getByText('Until 09:25')).toBeVisible();
});

test('an OAT below the LOUT turns the light red and gives the reason', async () => {
  await renderRunningClock();
  await pressButton('Weather changed');
  await enterSnow('-40');
  await pressButton('Confirm new weather');
  expect(screen.getByLabelText('Red light')).toBeVisible();
  expect(screen.getByText(/^OAT below LOUT/)).toBeVisible();
});

test('uses the table type of the session, not the current setting', async () => {
  await renderRunningClock();
  await changeSetting('Adjusted (flaps out)', 'Clock');
  await changeSnowIntensity('Moderate');
  expect(screen.getByText('Until 09:25')).toBeVisible();
});

test('ice pellets turn the session into an allowance', async () => {
  await renderRunningClock({ product: 'Kilfrost ABC-S Plus' });
  await pressButton('Weather changed');
  await enterLightPellets();
  await typeText('Rotation speed', '135');
  await pressButton('Confirm new weather');
  expect(screen.getByText('Within allowance')).toBeVisible();
});

test('does not prefill an OAT that is over 30 minutes old', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, 31 * MINUTE);
  await pressButton('Weather changed');
  expect(screen.getByLabelText('OAT')).toHaveDisplayValue('');
});

test('clears the superseded weather from the Calculator', async () => {
  await renderRunningClock();
  await changeSnowIntensity('Moderate');
  await pressButton('New calculation');
  expect(getRadio('Snow')).not.toBeChecked();
});

test('"Wrong entry" warns that a weather change is dropped', async () => {
  await renderRunningClock();
  await changeSnowIntensity('Heavy');
  await pressButton('New calculation');
  await calculateSnow();
  await pressButton('Start HOT Clock');
  await pressButton(/^Wrong entry/);
  expect(screen.getByText(/weather changes are not carried over/)).toBeVisible();
});

test('accepts a pasted report', async () => {
  const device = await renderRunningClock();
  device.setClipboard('KBUF 121354Z 27008KT 2SM -FZRA OVC009 M02/M04 A2990');
  await pressButton('Weather changed');
  await pressButton('Paste METAR');
  await pressButton('Confirm new weather');
  expect(screen.getByText('Light freezing rain, −2 °C')).toBeVisible();
});

test('cannot be confirmed until an implausibly warm OAT is', async () => {
  await renderRunningClock();
  await pressButton('Weather changed');
  await enterSnow('12');
  expect(getButton('Confirm new weather')).toBeDisabled();
});

test('a fluid that a data update removed has no time in new weather', async () => {
  const device = await renderRunningClock();
  device.installPackage(createPackageWithoutFluid('iv-generic'));
  await relaunchApp(device);
  await changeSnowIntensity('Light');
  expect(screen.getByText(/^Not in the current fluid list/)).toBeVisible();
});
