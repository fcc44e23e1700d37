import { fireEvent, screen } from 'expo-router/testing-library';
import { HOUR, MINUTE } from '@/src/domain/time';
import { advanceTime, flushUpdates, renderApp } from '../support/renderApp';
import { START_TIME } from '../support/sessions';
import {
  calculateSnow,
  getButton,
  pressButton,
  renderRunningClock,
  startClock,
  typeText,
} from '../support/userActions';

async function openStartPicker() {
  const device = await renderApp();
  await calculateSnow();
  await pressButton('Start HOT Clock');
  return device;
}

async function doubleTapStart() {
  const button = getButton('Start clock');
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

test('reads back local time, Z time and the age of the start', async () => {
  await openStartPicker();
  await typeText(/^Start time/, '0852');
  expect(screen.getByText('08:52 local · 13:52Z · 8 min ago')).toBeVisible();
});

test('steps by one minute', async () => {
  await openStartPicker();
  await pressButton('One minute earlier');
  expect(screen.getByLabelText(/^Start time/)).toHaveDisplayValue('08:59');
});

test('stores the displayed time if confirmed minutes later', async () => {
  const device = await openStartPicker();
  await advanceTime(device, 7 * MINUTE);
  await pressButton('Start clock');
  expect(device.getStoredSessions()).toMatchObject([{ appliedAt: START_TIME }]);
});

test.each([
  ['0901', 'The start cannot be in the future.'],
  ['0259', 'The start cannot be more than 6 hours ago.'],
  ['2460', 'Enter four digits, like 1402.'],
])('refuses a start of %s at 09:00', async (digits, expectedMessage) => {
  const device = await renderApp();
  await calculateSnow();
  await startClock(digits);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(device.getStoredSessions()).toEqual([]);
});

test('refuses a start that became too old while the picker was open', async () => {
  const device = await openStartPicker();
  await typeText(/^Start time/, '0305');
  await advanceTime(device, 6 * MINUTE);
  await pressButton('Start clock');
  expect(screen.getByRole('alert')).toHaveTextContent(/more than 6 hours ago/);
});

test('a double tap creates one session', async () => {
  const device = await openStartPicker();
  await doubleTapStart();
  expect(device.getStoredSessions()).toHaveLength(1);
});

test('moving the start later states the gain before it is confirmed', async () => {
  const device = await renderRunningClock();
  await advanceTime(device, 20 * MINUTE);
  await pressButton('Edit start time');
  await typeText(/^Start time/, '0912');
  expect(screen.getByText(/^A later start gains 12 min/)).toBeVisible();
});

describe('starting a second clock', () => {
  async function requestSecondClock() {
    const device = await renderRunningClock();
    await advanceTime(device, HOUR);
    await pressButton('New calculation');
    await calculateSnow({ intensity: 'Moderate' });
    await pressButton('Start HOT Clock');
    return device;
  }

  test('"Treated again" stops the first and uses a new start', async () => {
    const device = await requestSecondClock();
    await pressButton(/^Treated again/);
    await doubleTapStart();
    expect(device.getStoredSessions()).toMatchObject([
      { stop: { reason: 'treated-again' } },
      { stop: null, appliedAt: START_TIME + HOUR },
    ]);
  });

  test('"Wrong entry" stops the first and keeps its start', async () => {
    const device = await requestSecondClock();
    await pressButton(/^Wrong entry/);
    await pressButton('Start clock');
    expect(device.getStoredSessions()).toMatchObject([
      { stop: { reason: 'wrong-entry' } },
      { stop: null, appliedAt: START_TIME },
    ]);
  });

  test('"The weather changed" applies the new weather to the first', async () => {
    const device = await requestSecondClock();
    await pressButton(/^The weather changed/);
    await pressButton('Confirm new weather');
    expect(device.getStoredSessions()).toMatchObject([
      { stop: null, changes: [{ limits: { lower: 25, upper: 45 } }] },
    ]);
  });
});
