import { screen } from 'expo-router/testing-library';
import { DatabaseInUseError } from '@/src/db/database';
import { bundledPackage } from '../support/bundledData';
import { createPackageWithoutFluid } from '../support/fixtureSeason';
import { relaunchApp, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import {
  calculateSnow,
  getButton,
  getRadio,
  pressButton,
  renderRunningClock,
  selectRadio,
  startClock,
  stopClock,
} from '../support/userActions';

describe('failed seeding', () => {
  test('a first launch offers a retry', async () => {
    const device = await createTestDevice();
    device.database.failWrites();
    await renderApp({ device });
    expect(screen.getByText('The holdover tables could not be loaded')).toBeVisible();
    device.database.clearFailures();
    await pressButton('Try again');
    expect(getButton('Calculate')).toBeVisible();
  });

  test('an update reports the error and keeps using the previous data', async () => {
    const device = await renderApp();
    device.installPackage(createPackageWithoutFluid('iv-generic'));
    device.database.failStatements((statement) => statement.startsWith('INSERT INTO documents'));
    await relaunchApp(device);
    await calculateSnow();
    expect(screen.getByText(/^The new data could not be loaded/)).toBeVisible();
    expect(screen.getByText('45–95')).toBeVisible();
  });
});

describe('a season that removes a fluid', () => {
  test('leaves its running clock unchanged', async () => {
    const device = await renderRunningClock();
    device.installPackage(createPackageWithoutFluid('iv-generic'));
    await relaunchApp(device);
    expect(screen.getByText('Generic Type IV, 100/0')).toBeVisible();
    expect(device.getPendingAlertTimes()).toEqual(['14:45', '15:35']);
  });

  test('leaves its history unchanged', async () => {
    const device = await renderRunningClock();
    await stopClock();
    screen.unmount();
    device.installPackage(createPackageWithoutFluid('iv-generic'));
    await renderApp({ device, url: '/history' });
    expect(getButton(/Generic Type IV/)).toHaveTextContent(/45–95 min/);
  });
});

test('a new data version keeps the settings', async () => {
  const device = await renderApp();
  await selectRadio('°F');
  device.installPackage({ ...bundledPackage, version: 'next-version' });
  await relaunchApp(device);
  expect(getRadio('°F')).toBeChecked();
});

describe('failed write', () => {
  test('a setting reverts to the stored value', async () => {
    const device = await renderApp({ url: '/settings' });
    device.database.failWrites();
    await selectRadio('UTC');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(getRadio('Local')).toBeChecked();
  });

  test('a clock does not start', async () => {
    const device = await renderApp();
    await calculateSnow();
    device.database.failWrites();
    await startClock();
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen).toHavePathname('/result');
  });

  test('a clock does not stop', async () => {
    const device = await renderRunningClock();
    device.database.failWrites();
    await stopClock();
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByText('Within holdover')).toBeVisible();
  });
});

describe('database that cannot be used', () => {
  test('a newer schema gets its own message', async () => {
    const device = await renderApp();
    await device.database.sql.exec('PRAGMA user_version = 99');
    await relaunchApp(device);
    expect(screen.getByText('This version is too old')).toBeVisible();
  });

  test.each([
    [new DatabaseInUseError(), 'Already open in another tab'],
    [new Error('SQLITE_CANTOPEN'), 'Storage could not be opened'],
  ])('%p shows "%s"', async (error, expectedTitle) => {
    const device = await createTestDevice();
    device.services.openDatabase = () => Promise.reject(error);
    await renderApp({ device });
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});
