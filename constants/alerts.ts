import type { Treatment } from '@/src/domain/calculation';
import type { PlannedAlert } from '@/src/domain/clock/alertPlan';
import type { TimeZone } from '@/src/domain/time';
import { ALLOWANCE_EXPIRED_ADVICE } from './clock';
import { formatClock } from './format/times';
import { describeFluid } from './readback';

export const ALERTS = {
  channel: 'Holdover limits',
  off: 'Alerts off',
  turnOn: 'Allow',
  turnOnLabel: 'Allow alerts',
  denied:
    'Alerts are off because notifications are not allowed or are silenced. The clock and its colours still work. Allow them, with sound, in the device’s settings to be warned.',
  failed:
    'Alerts are off because the device would not schedule them. The clock and its colours still work: keep it in view.',
  willAlert: 'Will alert',
  noExpiryAlert: 'No alert at expiry: alerts are set to the lower limit only.',
  pageMustStayOpen: 'Alerts work only while this page is open.',
  test: 'Test alert',
  testHint: 'Wingclock cannot tell whether the device is muted.',
  testSent:
    'A test alert comes in 3 seconds. If you hear nothing, check the volume and the silent switch.',
  testRefused:
    'Notifications are not allowed or are silenced. Allow them, with sound, in the device’s settings.',
  testFailed: 'The device would not schedule the alert. Reopen Wingclock and try again.',
};

export const TEST_ALERT_TEXT = {
  title: 'Wingclock test alert',
  body: 'A holdover alert looks and sounds like this.',
};

/** For a lock screen: which limit, when, and which fluid. */
export function formatAlertText(alert: PlannedAlert, treatment: Treatment, zone: TimeZone) {
  const time = formatClock(alert.fireAt, zone);
  const fluid = describeFluid(treatment);
  if (alert.basis === 'allowance') {
    return { title: `Allowance expired at ${time}`, body: `${fluid}. ${ALLOWANCE_EXPIRED_ADVICE}` };
  }
  return alert.bound === 'lower'
    ? {
        title: `Check surfaces: lower limit at ${time}`,
        body: `${fluid}. The fluid may already have failed.`,
      }
    : { title: `Holdover expired at ${time}`, body: `${fluid}. No take-off on this time.` };
}
