import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { MINUTE, SECOND } from '@/src/domain/time';
import type { Permission } from '@/src/state/services';
import { advanceTime, flushUpdates, relaunchApp, renderApp } from '../support/renderApp';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import {
  calculateSnow,
  changeSetting,
  changeSnowIntensity,
  editStartTime,
  openTab,
  pressButton,
  renderRunningClock,
  startClock,
  stopClock,
} from '../support/userActions';

async function changeSystemPermission(device: TestDevice, permission: Permission) {
  device.scheduler.setPermission(permission);
  act(device.emitForeground);
  await flushUpdates();
}

describe('scheduled alerts', () => {
  test('follow an edited start', async () => {
    const device = await renderRunningClock();
    await editStartTime('0850');
    expect(device.getPendingAlertTimes()).toEqual(['14:35', '15:25']);
  });

  test('follow a weather change', async () => {
    const device = await renderRunningClock();
    await changeSnowIntensity('Moderate');
    expect(device.getPendingAlertTimes()).toEqual(['14:25', '14:45']);
  });

  test('follow the alert mode', async () => {
    const device = await renderRunningClock();
    await changeSetting('Lower', 'Clock');
    expect(device.getPendingAlertTimes()).toEqual(['14:45']);
  });

  test('are cancelled by Stop', async () => {
    const device = await renderRunningClock();
    await stopClock();
    expect(device.getPendingAlertTimes()).toEqual([]);
  });

  test('name the fluid', async () => {
    const device = await renderRunningClock();
    expect(device.scheduler.getPendingAlerts()[0]?.body).toMatch(/^Generic Type IV, 100\/0/);
  });
});

test('Clock marks the limits that will alert', async () => {
  await renderRunningClock();
  await changeSetting('Upper', 'Clock');
  expect(screen.getByLabelText(/Will alert$/)).toHaveAccessibleName('95 min 10:35. Will alert');
});

test('Clock says when expiry will not alert', async () => {
  await renderRunningClock();
  await changeSetting('Lower', 'Clock');
  expect(screen.getByText(/^No alert at expiry/)).toBeVisible();
});

test('tapping an alert opens Clock', async () => {
  const device = await renderRunningClock();
  await openTab('Settings');
  act(device.scheduler.simulateTap);
  await flushUpdates();
  expect(screen).toHavePathname('/clock');
});

test('tapping an alert hides an open sheet', async () => {
  const device = await renderApp({ url: '/settings' });
  await pressButton('Clear history');
  act(device.scheduler.simulateTap);
  await flushUpdates();
  expect(screen.queryByText('Clear all history?', { includeHiddenElements: true })).toBeNull();
});

test('a new clock dismisses the alerts of the previous one', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, 100 * MINUTE);
  await stopClock();
  await openTab('Calculator');
  await calculateSnow();
  expect(device.scheduler.getDeliveredAlerts()).toHaveLength(2);
  await startClock();
  expect(device.scheduler.getDeliveredAlerts()).toEqual([]);
});

test('failed scheduling is retried while the app stays in front', async () => {
  const device = await createTestDevice();
  const schedule = jest.spyOn(device.scheduler, 'schedule').mockRejectedValue(new Error('Busy'));
  await renderRunningClock({ device });
  schedule.mockRestore();
  await act(() => jest.advanceTimersByTimeAsync(10 * SECOND));
  expect(device.getPendingAlertTimes()).toEqual(['14:45', '15:35']);
});

test('"Test alert" delivers an alert', async () => {
  const device = await renderApp({ url: '/settings' });
  await pressButton(/^Test alert/);
  await advanceTime(device, 3 * SECOND);
  expect(device.scheduler.getDeliveredAlerts()).toMatchObject([{ title: 'Wingclock test alert' }]);
});

describe('permission', () => {
  test('the clock runs while the prompt is unanswered', async () => {
    const device = await createTestDevice();
    device.scheduler.setPermission('undetermined');
    device.scheduler.requestPermission = () => new Promise(() => undefined);
    await renderRunningClock({ device });
    expect(screen.getByLabelText('Green light')).toBeVisible();
  });

  test('a revoked permission shows "Alerts off" on return to the app', async () => {
    const device = await renderRunningClock();
    await changeSystemPermission(device, 'denied');
    expect(screen.getByText('Alerts off')).toBeVisible();
  });

  test('a dismissed banner stays dismissed while the mark remains', async () => {
    const device = await renderRunningClock();
    await changeSystemPermission(device, 'denied');
    await pressButton('Dismiss');
    await relaunchApp(device);
    expect(screen.queryByText(/^Alerts are off/)).toBeNull();
    expect(screen.getByText('Alerts off')).toBeVisible();
  });

  test('a scheduling error shows the banner', async () => {
    const device = await createTestDevice();
    jest.spyOn(device.scheduler, 'schedule').mockRejectedValue(new Error('Alarm limit reached'));
    await renderRunningClock({ device });
    expect(screen.getByText(/^Alerts are off because the device would not schedule/)).toBeVisible();
  });

  test('alerts are scheduled once permission is granted', async () => {
    const device = await createTestDevice();
    device.scheduler.setPermission('denied');
    const schedule = jest
      .spyOn(device.scheduler, 'schedule')
      .mockRejectedValue(new Error('Denied'));
    await renderRunningClock({ device });
    schedule.mockRestore();
    await changeSystemPermission(device, 'granted');
    expect(device.getPendingAlertTimes()).toEqual(['14:45', '15:35']);
  });
});

describe('a limit that passes with the app in front', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  test('vibrates on any tab', async () => {
    const device = await renderRunningClock();
    await openTab('Settings');
    await advanceTime(device, 45 * MINUTE);
    expect(device.recorded.vibrationCount).toBe(1);
  });

  test('is announced to screen readers once, not on each tick', async () => {
    const device = await renderRunningClock();
    announce.mockClear();
    await advanceTime(device, SECOND);
    await advanceTime(device, 45 * MINUTE);
    await advanceTime(device, SECOND);
    expect(announce.mock.calls).toEqual([
      [expect.stringMatching(/^Check surfaces/), { queue: true }],
    ]);
  });
});
