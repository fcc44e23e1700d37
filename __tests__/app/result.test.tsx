import { screen, testRouter } from 'expo-router/testing-library';
import { flushUpdates, relaunchApp, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import {
  calculateSnow,
  changeSetting,
  enterLightPellets,
  getButton,
  openTab,
  pressButton,
  selectFluid,
  selectProvisionalCanada,
  selectRadio,
  startClock,
  typeText,
} from '../support/userActions';

test('shows the time for the next heavier snow intensity', async () => {
  await renderApp();
  await calculateSnow();
  expect(screen.getByText('If the snow turns moderate')).toBeVisible();
  expect(screen.getByText('25–45 min')).toBeVisible();
});

test('heavy snow has no guidance but allows a clock', async () => {
  await renderApp();
  await calculateSnow({ intensity: 'Heavy' });
  expect(screen.getByText('Caution: no HOT guidance')).toBeVisible();
  expect(getButton('Start HOT Clock')).toBeEnabled();
});

test('"All notes" lists the notes that apply', async () => {
  await renderApp();
  await calculateSnow();
  await pressButton('All notes');
  expect(screen.getByText('Generic tables')).toBeVisible();
  expect(screen.queryByText('Allowance times')).toBeNull();
});

test('the Calculator tab returns from Result to the form', async () => {
  await renderApp();
  await calculateSnow();
  await openTab('Calculator');
  expect(screen).toHavePathname('/');
});

describe('a setting changed while Result is open', () => {
  async function reopenResult() {
    testRouter.navigate('/result');
    await flushUpdates();
  }

  test('a new table type replaces the answer', async () => {
    await renderApp();
    await calculateSnow();
    await changeSetting('Adjusted (flaps out)', 'Calculator');
    await reopenResult();
    expect(screen.getByLabelText(/^Holdover time/)).toHaveAccessibleName('Holdover time 34–72 min');
  });

  test('a new authority removes the answer', async () => {
    await renderApp();
    await calculateSnow();
    await selectProvisionalCanada('Calculator');
    await reopenResult();
    expect(screen.getByText('Nothing to show yet')).toBeVisible();
  });
});

describe('sign check', () => {
  test('withholds the time for snow above +3 °C', async () => {
    await renderApp();
    await calculateSnow({ oat: '3.1' });
    expect(screen.getByText('Is it really +3.1 °C?')).toBeVisible();
    expect(screen.queryByText('Holdover time')).toBeNull();
  });

  test.each([
    ['Yes, +15 °C', '55–110'],
    ['No, −15 °C', '9–30'],
  ])('"%s" gives %s min', async (answer, expectedRange) => {
    await renderApp();
    await calculateSnow({ oat: '15' });
    await pressButton(answer);
    expect(screen.getByText(expectedRange)).toBeVisible();
  });
});

describe('allowance times', () => {
  async function calculatePellets(rotationSpeed = '135') {
    await selectFluid('Type IV', 'Kilfrost ABC-S Plus');
    await enterLightPellets();
    await typeText('Rotation speed', rotationSpeed);
    await pressButton('Calculate');
  }

  test('Result labels the time as an allowance and reads back the rotation speed', async () => {
    await renderApp();
    await calculatePellets();
    expect(screen.getByLabelText('Allowance time 50 min')).toBeVisible();
    expect(screen.getByText('135 kt')).toBeVisible();
  });

  test('the adjusted time is 76 % of the standard time', async () => {
    await renderApp();
    await selectRadio('Adjusted (flaps out)');
    await calculatePellets();
    expect(screen.getByLabelText('Allowance time 38 min')).toBeVisible();
    expect(screen.getByText('Standard table used, cut to 76 %')).toBeVisible();
  });

  test('a rotation speed below the minimum has no guidance', async () => {
    await renderApp();
    await calculatePellets('99');
    expect(screen.getByText(/needs a rotation speed of at least 100 kt/)).toBeVisible();
  });

  test('the rotation speed is remembered after a relaunch', async () => {
    const device = await renderApp();
    await calculatePellets();
    await relaunchApp(device);
    await enterLightPellets();
    expect(screen.getByLabelText('Rotation speed')).toHaveDisplayValue('135');
  });

  test('the clock is labelled as an allowance', async () => {
    await renderApp();
    await calculatePellets();
    await startClock();
    expect(screen.getByText('Within allowance')).toBeVisible();
  });
});

describe('end of the season', () => {
  async function calculateAt(isoTime: string) {
    const device = await createTestDevice();
    device.setTime(Date.parse(isoTime));
    await renderApp({ device });
    await calculateSnow();
    return device;
  }

  test('the last valid day needs no confirmation', async () => {
    await calculateAt('2027-08-31T23:59:00Z');
    expect(screen.getByText('45–95')).toBeVisible();
  });

  test('the next day gives no time without a confirmation', async () => {
    await calculateAt('2027-09-01T00:00:00Z');
    expect(screen.getByText('Winter 2026-2027 has ended')).toBeVisible();
    expect(screen.queryByText('45–95')).toBeNull();
  });

  test('a confirmed Result stays marked', async () => {
    await calculateAt('2027-09-01T00:00:00Z');
    await pressButton('My operator still uses this season');
    expect(screen.getByText('Past season: Winter 2026-2027 figures')).toBeVisible();
  });

  test('the confirmation lasts for one launch', async () => {
    const device = await calculateAt('2027-09-01T00:00:00Z');
    await pressButton('My operator still uses this season');
    await relaunchApp(device);
    await calculateSnow();
    expect(screen.getByText('Winter 2026-2027 has ended')).toBeVisible();
  });
});
