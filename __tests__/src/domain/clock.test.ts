import { planAlerts } from '@/src/domain/clock/alertPlan';
import { limitsFrom, tighten } from '@/src/domain/clock/limits';
import { advance, changeWeather } from '@/src/domain/clock/session';
import { resolveStart } from '@/src/domain/clock/startTime';
import { statusAt, statusAtStop, statusAtTakeOff } from '@/src/domain/clock/status';
import { ALERT_MODES } from '@/src/domain/settings';
import { HOUR, MINUTE } from '@/src/domain/time';
import {
  createSession,
  HEAVY_SNOW,
  LIGHT_PELLETS,
  LIGHT_SNOW,
  MODERATE_SNOW,
  START_TIME,
} from '../../support/sessions';

describe('statusAt', () => {
  test.each([
    [50 * MINUTE - 1, 'green'],
    [50 * MINUTE, 'red'],
  ])('a single time of 50 min after %i ms is %s', (elapsed, expected) => {
    expect(statusAt(createSession(LIGHT_PELLETS), START_TIME + elapsed).light).toBe(expected);
  });

  test.each([
    [2, 'amber'],
    [0, 'red'],
  ])('0–%i min starts as %s', (upper, expected) => {
    const limits = { kind: 'time', basis: 'holdover', lower: 0, upper } as const;
    expect(statusAt(createSession(), START_TIME, limits).light).toBe(expected);
  });

  test('progress is capped at 1', () => {
    expect(statusAt(createSession(), START_TIME + 5 * HOUR).progress).toBe(1);
  });
});

test('the status at take-off ignores a later weather change', () => {
  const session = changeWeather(
    { ...createSession(), takeOffAt: START_TIME + 30 * MINUTE },
    { at: START_TIME + 31 * MINUTE, calculation: MODERATE_SNOW, dataVersion: 'test' },
  );
  expect(statusAtTakeOff(session)?.light).toBe('green');
});

describe('tighten', () => {
  test('an allowance takes the smallest bound', () => {
    expect(tighten(limitsFrom(LIGHT_SNOW.outcome), LIGHT_PELLETS.outcome)).toEqual({
      kind: 'time',
      basis: 'allowance',
      lower: 45,
      upper: 45,
    });
  });

  test('a session without limits never gains them', () => {
    expect(tighten({ kind: 'none' }, LIGHT_SNOW.outcome)).toEqual({ kind: 'none' });
  });

  test('limits that were voided stay void in better weather', () => {
    const voided = tighten(limitsFrom(LIGHT_SNOW.outcome), HEAVY_SNOW.outcome);
    expect(tighten(voided, LIGHT_SNOW.outcome).kind).toBe('void');
  });
});

describe('advance', () => {
  test('an auto-stop records the status at 12 hours', () => {
    expect(statusAtStop(advance(createSession(), START_TIME + 13 * HOUR))).toMatchObject({
      light: 'red',
      elapsed: 12 * HOUR,
    });
  });

  test.each([
    [MINUTE, 0],
    [MINUTE + 1, MINUTE + 1],
  ])('a device time %i ms earlier records a set-back of %i ms', (difference, expected) => {
    expect(advance(createSession(), START_TIME - difference).setBackBy).toBe(expected);
  });
});

describe('planAlerts', () => {
  test.each(ALERT_MODES)('a single time alerts in mode "%s"', (mode) => {
    expect(planAlerts(createSession(LIGHT_PELLETS), mode, START_TIME)).toMatchObject([
      { fireAt: START_TIME + 50 * MINUTE },
    ]);
  });

  test('omits a limit that has passed', () => {
    expect(planAlerts(createSession(), 'both', START_TIME + 45 * MINUTE)).toMatchObject([
      { bound: 'upper' },
    ]);
  });

  test('plans nothing without limits', () => {
    expect(planAlerts(createSession(HEAVY_SNOW), 'both', START_TIME)).toEqual([]);
  });

  test('a device time that was set back does not delay an alert', () => {
    const deviceTime = START_TIME - HOUR;
    expect(planAlerts(advance(createSession(), deviceTime), 'lower', deviceTime)).toMatchObject([
      { fireAt: deviceTime + 45 * MINUTE },
    ]);
  });
});

describe('resolveStart', () => {
  test('takes the earlier instant of a local time that occurred twice', () => {
    expect(resolveStart('0110', 'local', Date.parse('2026-11-01T01:15-05:00'))).toBe(
      Date.parse('2026-11-01T01:10-04:00'),
    );
  });

  test.each([
    ['UTC midnight', '2355', 'utc', '2027-01-12T00:05Z'],
    ['local midnight', '23:55', 'local', '2027-01-12T00:05-05:00'],
    ['the end of daylight saving', '0155', 'local', '2026-11-01T01:05-05:00'],
    ['the start of daylight saving', '0155', 'local', '2027-03-14T03:05-04:00'],
  ] as const)('is ten minutes ago across %s', (_name, digits, zone, isoNow) => {
    const now = Date.parse(isoNow);
    expect(resolveStart(digits, zone, now)).toBe(now - 10 * MINUTE);
  });
});
