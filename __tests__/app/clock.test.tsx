import { screen } from 'expo-router/testing-library';
import { HOUR, MINUTE, SECOND } from '@/src/domain/time';
import { advanceTime, relaunchApp } from '../support/renderApp';
import { START_TIME } from '../support/sessions';
import { getButton, openTab, pressButton, renderRunningClock } from '../support/userActions';

test.each([
  [45 * MINUTE - 1, 'Within holdover'],
  [45 * MINUTE, 'Check surfaces'],
  [95 * MINUTE - 1, 'Check surfaces'],
  [95 * MINUTE, 'Holdover expired'],
])('after %i ms of 45–95 min the state is "%s"', async (elapsed, expectedState) => {
  const device = await renderRunningClock();
  await advanceTime(device, elapsed);
  expect(screen.getByText(expectedState)).toBeVisible();
});

test('elapsed time and time left both round down', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, 12 * MINUTE + 26.5 * SECOND);
  expect(screen.getByLabelText('Elapsed 12:26')).toBeVisible();
  expect(screen.getByLabelText('Left to lower limit 32:33')).toBeVisible();
});

test('without guidance the light is grey and there is no countdown', async () => {
  await renderRunningClock({ intensity: 'Heavy' });
  expect(screen.getByLabelText('Grey light')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveAccessibleName('Elapsed 00:00');
});

test('Stop can be cancelled', async () => {
  const device = await renderRunningClock();
  await pressButton('Stop');
  await pressButton('Keep running');
  expect(device.getStoredSessions()).toMatchObject([{ stop: null }]);
});

test('"New calculation" opens the Calculator form', async () => {
  await renderRunningClock();
  await pressButton('New calculation');
  expect(getButton('Calculate')).toBeVisible();
});

test('the display is kept awake only while Clock is in view', async () => {
  const { recorded } = await renderRunningClock();
  expect(recorded.wakeLockCount).toBe(1);
  await openTab('Settings');
  expect(recorded.wakeLockCount).toBe(0);
});

test('an auto-stop leaves its final state on Clock', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, 12 * HOUR);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Holdover expired.*21:00/);
});

describe('relaunch', () => {
  test('opens on the running clock in its current state', async () => {
    const device = await renderRunningClock();
    await relaunchApp(device, 50 * MINUTE);
    expect(screen).toHavePathname('/clock');
    expect(screen.getByLabelText('Amber light')).toBeVisible();
  });

  test('after 13 hours the session has stopped at start + 12 hours', async () => {
    const device = await renderRunningClock();
    await relaunchApp(device, 13 * HOUR);
    expect(device.getStoredSessions()).toMatchObject([
      { stop: { at: START_TIME + 12 * HOUR, reason: 'auto-stopped' } },
    ]);
  });
});

describe('device time set back', () => {
  test('the clock says so and shows no green', async () => {
    const device = await renderRunningClock();
    await advanceTime(device, 20 * MINUTE);
    await advanceTime(device, -10 * MINUTE);
    expect(screen.getByText(/^The device’s time was set back by 10 min/)).toBeVisible();
    expect(screen.getByLabelText('Amber light')).toBeVisible();
  });

  test('the expiry is shown in the new device time', async () => {
    const device = await renderRunningClock();
    await advanceTime(device, -30 * MINUTE);
    expect(screen.getByText('Expires 10:05')).toBeVisible();
  });

  test('elapsed time does not decrease, even across a relaunch', async () => {
    const device = await renderRunningClock();
    await advanceTime(device, 20 * MINUTE);
    await relaunchApp(device, -HOUR);
    expect(screen.getByLabelText('Elapsed 20:00')).toBeVisible();
  });
});

describe('clock strip', () => {
  test('shows the state and time left on another tab', async () => {
    const device = await renderRunningClock();
    await openTab('Documents');
    await advanceTime(device, 50 * MINUTE);
    expect(getButton('Check surfaces. Open Clock')).toHaveTextContent(/45:00 to upper/);
  });

  test('opens Clock from a screen above the tabs', async () => {
    await renderRunningClock();
    await openTab('Settings');
    await pressButton('About Wingclock');
    await pressButton(/Open Clock$/);
    expect(screen).toHavePathname('/clock');
  });
});
