import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 10_000;

const getSystemTimeZone = () => getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset for the life of its runtime, so local times would be wrong after a
 * flight to another time zone. A reload clears that cache; a running clock is restored from SQLite.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getSystemTimeZone();
  function checkTimeZone() {
    if (getSystemTimeZone() !== launchTimeZone) void reloadAppAsync('The system time zone changed');
  }
  AppState.addEventListener('change', checkTimeZone);
  setInterval(checkTimeZone, POLL_INTERVAL_MS);
}
