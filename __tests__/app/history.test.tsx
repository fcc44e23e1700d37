import { screen } from 'expo-router/testing-library';
import { DAY, HOUR, MINUTE } from '@/src/domain/time';
import { advanceTime } from '../support/renderApp';
import {
  calculateSnow,
  changeSnowIntensity,
  editStartTime,
  getButton,
  openTab,
  pressButton,
  renderRunningClock,
  startClock,
  stopClock,
  typeText,
} from '../support/userActions';

async function startAnotherClock() {
  await openTab('Calculator');
  await calculateSnow();
  await startClock();
}

async function enterFlight(flightNumber: string, takeOffDigits: string) {
  await pressButton('Add flight or take-off');
  await typeText('Flight number', flightNumber);
  await typeText(/^Take-off time/, takeOffDigits);
  await pressButton('Save');
}

async function stopAndOpenRecord() {
  await stopClock();
  await pressButton('History');
  await pressButton(/Generic Type IV/);
}

test('groups sessions by day, newest first', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, DAY);
  await startAnotherClock();
  await stopClock();
  await pressButton('History');
  const days = screen.getAllByText(/January 2027$/).map((heading) => heading.props.children);
  expect(days).toEqual(['Wednesday 13 January 2027', 'Tuesday 12 January 2027']);
});

test('a record lists every change of start and weather', async () => {
  const device = await renderRunningClock();
  await editStartTime('0855');
  await advanceTime(device, 10 * MINUTE);
  await changeSnowIntensity('Moderate');
  await stopAndOpenRecord();
  expect(screen.getByText('From 09:00 to 08:55')).toBeVisible();
  expect(screen.getByText('09:10 · Weather changed')).toBeVisible();
});

test('shows the light at take-off instead of the light at stop', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, 2 * HOUR);
  await enterFlight('XMP214', '0930');
  await stopClock();
  await pressButton('History');
  expect(screen.getByText('At take-off: Within holdover')).toBeVisible();
});

test('a flight can be added after the clock has stopped', async () => {
  await renderRunningClock();
  await stopAndOpenRecord();
  await enterFlight('XMP214', '');
  await pressButton('Back');
  expect(screen.getByText('09:00 · XMP214')).toBeVisible();
});

test('a take-off time in the future is refused', async () => {
  await renderRunningClock();
  await enterFlight('', '0930');
  expect(screen.getByRole('alert')).toHaveTextContent('The take-off cannot be in the future.');
});

test('a cancelled delete keeps the session', async () => {
  const device = await renderRunningClock();
  await stopAndOpenRecord();
  await pressButton('Delete');
  await pressButton('Cancel');
  expect(device.getStoredSessions()).toHaveLength(1);
});

test('"Clear history" keeps a running clock and its alerts', async () => {
  const device = await renderRunningClock();
  await stopClock();
  await startAnotherClock();
  await openTab('Settings');
  await pressButton('Clear history');
  await pressButton('Delete all past sessions');
  expect(device.getStoredSessions()).toMatchObject([{ stop: null }]);
  expect(device.getPendingAlertTimes()).toEqual(['14:45', '15:35']);
});

describe('Export', () => {
  test('shares a CSV file', async () => {
    const device = await renderRunningClock();
    await stopClock();
    await pressButton('History');
    await pressButton('Export');
    expect(device.recorded.sharedFiles).toMatchObject([
      { fileName: 'wingclock-history-2027-01-12.csv' },
    ]);
  });

  test('reports a failure and can be retried', async () => {
    const device = await renderRunningClock();
    jest.spyOn(device.services.device, 'shareCsv').mockRejectedValue(new Error('Disk full'));
    await stopClock();
    await pressButton('History');
    await pressButton('Export');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be exported/);
    expect(getButton('Export')).toBeEnabled();
  });
});
