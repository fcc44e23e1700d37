import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { reloadOnTimeZoneChange } from '@/src/platform/device/timeZoneWatcher';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers();

const setSystemTimeZone = (timeZone: string) =>
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

test.each([
  ['America/New_York', 0],
  ['America/Chicago', 1],
])('a launch in America/New_York followed by %s reloads %i times', (timeZone, expectedCount) => {
  setSystemTimeZone('America/New_York');
  reloadOnTimeZoneChange();
  setSystemTimeZone(timeZone);
  jest.runOnlyPendingTimers();
  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
