import { screen } from 'expo-router/testing-library';
import { HOUR, MINUTE } from '@/src/domain/time';
import { bundledPackage, usSet } from '../support/bundledData';
import { createFixturePackage } from '../support/fixtureSeason';
import { advanceTime, relaunchApp, renderApp } from '../support/renderApp';
import { START_TIME } from '../support/sessions';
import { createTestDevice } from '../support/testDevice';
import {
  calculateSnow,
  changeSetting,
  editStartTime,
  getButton,
  getPickerItems,
  openTab,
  pressButton,
  renderRunningClock,
  selectProvisionalCanada,
  selectRadio,
  startClock,
  stopClock,
} from '../support/userActions';

describe('check 1: empty state', () => {
  test('Clock shows that no clock is running', async () => {
    await renderApp();
    await openTab('Clock');
    expect(screen.getByText('No clock running. Calculate a HOT to start one.')).toBeVisible();
  });

  test('History shows that there are no sessions', async () => {
    await renderApp({ url: '/clock' });
    await pressButton('History');
    expect(screen.getByText('No sessions yet.')).toBeVisible();
  });
});

describe('check 2: HOT lookup', () => {
  test('shows the seeded cell and its table for a product with a LOUT of −25 °C', async () => {
    await renderApp({ device: await createTestDevice(createFixturePackage()) });
    await calculateSnow({ product: 'Test Fluid A' });
    expect(screen.getByLabelText('Holdover time 33–66 min')).toBeVisible();
    expect(screen.getByText('Table 7, standard')).toBeVisible();
  });

  test('shows 45–95 min from Table 20 for generic Type IV', async () => {
    await renderApp();
    await calculateSnow();
    expect(screen.getByLabelText('Holdover time 45–95 min')).toBeVisible();
    expect(screen.getByText('Table 20, standard')).toBeVisible();
    expect(screen.getByText('Below −3 to −8 °C')).toBeVisible();
  });
});

describe('check 3: LOUT block', () => {
  test.each([
    ['Test Fluid A', '−25', createFixturePackage()],
    ['Inland Technologies ECO-SHIELD', '−25.5', bundledPackage],
  ])('refuses %s at −30 °C', async (product, lout, dataPackage) => {
    await renderApp({ device: await createTestDevice(dataPackage) });
    await calculateSnow({ product, oat: '-30' });
    expect(screen.getByText(`Fluid not usable: OAT below LOUT (${lout} °C)`)).toBeVisible();
    expect(getButton('Start HOT Clock')).toBeDisabled();
  });
});

describe('check 4: authority filter', () => {
  test('Documents lists only Canadian files', async () => {
    await renderApp();
    await selectProvisionalCanada('Documents');
    expect(screen.getAllByText(/^\d+ pages$/)).toHaveLength(5);
    await pressButton(/^Standard holdover times/);
    expect(screen.getByText('ca-holdover page 1')).toBeVisible();
  });

  test('the product list contains only Canadian entries', async () => {
    const fixture = createFixturePackage();
    await renderApp({
      device: await createTestDevice({ ...fixture, sets: [usSet, ...fixture.sets] }),
    });
    await changeSetting('Canadian', 'Calculator');
    await selectRadio('Type IV');
    await pressButton('Product');
    expect(getPickerItems().map(({ label }) => label)).toEqual([
      'Choose a product',
      'Test Fluid A',
      'Test Fluid B',
    ]);
  });
});

test('check 5: traffic light is amber at 62 % after 25 of 20–40 min', async () => {
  await renderApp();
  await calculateSnow({ type: 'Type II' });
  await startClock('0835');
  expect(screen.getByLabelText('Amber light')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 62 });
});

test('check 6: red state after 41 of 20–40 min', async () => {
  await renderRunningClock({ type: 'Type II' });
  await editStartTime('0819');
  expect(screen.getByLabelText('Red light')).toBeVisible();
  expect(screen.getByText('Holdover expired')).toBeVisible();
});

describe('check 7: alerts', () => {
  test.each([
    ['Both', ['Check surfaces: lower limit at 09:45', 'Holdover expired at 10:35']],
    ['Upper', ['Holdover expired at 10:35']],
  ])('mode "%s" delivers its alerts while the app is closed', async (mode, expectedTitles) => {
    const device = await renderApp();
    await changeSetting(mode, 'Calculator');
    await calculateSnow();
    await startClock();
    screen.unmount();
    device.addTime(2 * HOUR);
    expect(device.scheduler.getDeliveredAlerts().map(({ title }) => title)).toEqual(expectedTitles);
  });
});

describe('check 8: permission denied', () => {
  async function renderClockWithoutPermission() {
    const device = await createTestDevice();
    device.scheduler.setPermission('denied');
    return renderRunningClock({ device });
  }

  test('a banner explains that alerts are off', async () => {
    await renderClockWithoutPermission();
    expect(screen.getByText(/^Alerts are off because notifications are not allowed/)).toBeVisible();
  });

  test('the light still updates', async () => {
    const device = await renderClockWithoutPermission();
    await advanceTime(device, 45 * MINUTE);
    expect(screen.getByLabelText('Amber light')).toBeVisible();
  });
});

test('check 9: UTC display adds a Z suffix and leaves the stored start unchanged', async () => {
  const device = await renderRunningClock();
  expect(screen.getByLabelText('Start 09:00')).toBeVisible();
  await changeSetting('UTC', 'Clock');
  expect(screen.getByLabelText('Start 14:00Z')).toBeVisible();
  expect(device.getStoredSessions()).toMatchObject([{ appliedAt: START_TIME }]);
});

test('check 10: delete record removes a session for good', async () => {
  const device = await renderRunningClock();
  await stopClock();
  await pressButton('History');
  await pressButton('Delete 09:00');
  await pressButton('Delete session');
  expect(screen.getByText('No sessions yet.')).toBeVisible();

  await relaunchApp(device);
  await openTab('Clock');
  await pressButton('History');
  expect(screen.getByText('No sessions yet.')).toBeVisible();
});

test('check 11: offline, a calculation and a document need no request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await renderApp();
  await calculateSnow();
  await pressButton('View table');
  expect(screen.getByText(/^us-holdover page/)).toBeVisible();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('check 12: PDF jump opens the viewer on the referenced page', async () => {
  await renderApp();
  await calculateSnow();
  await pressButton('View table');
  expect(screen.getByText('us-holdover page 21')).toBeVisible();
  expect(bundledPackage.pageTexts['us-holdover']![20]).toMatch(/^Table 20: Generic Type IV/);
});
