import { isSingle, type Time } from '@/src/domain/answer';
import type { Limits } from '@/src/domain/clock/limits';
import type { StartProblem } from '@/src/domain/clock/startTime';
import type { ClockStatus, Light } from '@/src/domain/clock/status';
import type { TimeZone } from '@/src/domain/time';
import { refusalReason } from './answers';
import { formatMinutes, formatTime } from './format/quantities';
import { formatAgo, formatClock, formatSpan } from './format/times';
import { NOTES } from './notes';
import { BASIS_NAMES } from './terms';

export const CLOCK = {
  title: 'Clock',
  empty: 'No clock running. Calculate a HOT to start one.',
  elapsed: 'Elapsed',
  progress: 'Time used',
  start: 'Start',
  now: 'Now',
  until: (time: string) => `Until ${time}`,
  expires: (time: string) => `Expires ${time}`,
  expired: (time: string) => `Expired ${time}`,
  shortestTimeApplies: 'The weather has changed. The shortest time since the start applies.',
  describeAutoStop: (state: string, time: string) =>
    `${state}. The last clock stopped by itself at ${time}, after 12 hours.`,
  editStart: 'Edit start time',
  newCalculation: 'New calculation',
  stop: 'Stop',
  stopTitle: 'Stop the clock?',
  stopBody: 'Its alerts are cancelled and it moves to History. It cannot be resumed.',
  stopConfirm: 'Stop clock',
  keepRunning: 'Keep running',
  open: (state: string) => `${state}. Open Clock`,
  setBack: (by: number) =>
    `The device’s time was set back by ${formatSpan(by)}. More time may have passed than is shown: check against another clock.`,
};

export const LIGHT_NAMES: Record<Light, string> = {
  green: 'Green light',
  amber: 'Amber light',
  red: 'Red light',
  grey: 'Grey light',
};

type State = Pick<ClockStatus, 'light' | 'limits'>;

const isAllowance = (limits: Limits) => limits.kind === 'time' && limits.basis === 'allowance';

export function stateName({ light, limits }: State): string {
  if (limits.kind !== 'time') return 'No holdover time';
  if (light === 'green') return isAllowance(limits) ? 'Within allowance' : 'Within holdover';
  if (light === 'amber') return 'Check surfaces';
  return isAllowance(limits) ? 'Allowance expired' : 'Holdover expired';
}

export const ALLOWANCE_EXPIRED_ADVICE =
  'No take-off on this time, and no check extends it. Follow your programme.';

export function stateAdvice({ light, limits }: State): string {
  if (limits.kind === 'void')
    return `${refusalReason(limits.refusal)}. ${NOTES['no-guidance'].brief}`;
  if (light === 'red' && isAllowance(limits)) return ALLOWANCE_EXPIRED_ADVICE;
  return NOTES[
    ({ green: 'planning', amber: 'amber', red: 'red', grey: 'no-guidance' } as const)[light]
  ].brief;
}

export function countdownLabel(
  countdown: NonNullable<ClockStatus['countdown']>,
  time: Time,
): string {
  const limit = isSingle(time) ? 'limit' : `${countdown.bound} limit`;
  return countdown.left > 0 ? `Left to ${limit}` : `Past ${limit}`;
}

export function stripCaption({ countdown, limits }: ClockStatus): string {
  if (!countdown || limits.kind !== 'time') return 'elapsed';
  if (countdown.left <= 0) return 'ago';
  return isSingle(limits) ? 'left' : `to ${countdown.bound}`;
}

export const limitsLabel = (limits: Limits) =>
  BASIS_NAMES[limits.kind === 'time' ? limits.basis : 'holdover'];

export const limitsText = (limits: Limits) =>
  limits.kind === 'time' ? formatTime(limits) : 'No time';

export const TIME_FIELD = {
  label: (what: string, zone: TimeZone) => `${what} (${zone === 'utc' ? 'UTC' : 'local'})`,
  placeholder: 'HHMM',
  unreadable: 'Enter four digits, like 1402.',
};

export const START = {
  question: 'When did the final application begin?',
  hint: 'Holdover starts when the last step of spraying begins, not when it ends.',
  field: 'Start time',
  earlier: 'One minute earlier',
  later: 'One minute later',
  confirm: 'Start clock',
  save: 'Save start time',
  readback: (start: number, now: number) =>
    `${formatClock(start, 'local')} local · ${formatClock(start, 'utc')} · ${formatAgo(now - start)}`,
  gain: (minutes: number) =>
    `A later start gains ${formatMinutes(minutes)}. Confirm only if the application really began then.`,
};

export const START_PROBLEMS: Record<StartProblem | 'not-saved', string> = {
  unreadable: TIME_FIELD.unreadable,
  future: 'The start cannot be in the future.',
  'too-old': 'The start cannot be more than 6 hours ago.',
  'not-saved': 'This could not be saved, so nothing has changed. Free some space and try again.',
};

export const SECOND_CLOCK = {
  title: 'A clock is already running',
  body: 'Only one can run, and only new fluid gives new time. What happened?',
  dropsWeatherChanges:
    'The running clock’s weather changes are not carried over. Go on only if this entry is the worst weather since the start.',
  treatedAgain: { title: 'Treated again', detail: 'Stop it and run a new clock from a new start.' },
  wrongEntry: { title: 'Wrong entry', detail: 'Stop it and run this one from the same start.' },
  weatherChanged: {
    title: 'The weather changed',
    detail: 'Keep its start and fluid, and take the shorter time.',
  },
};

export const WEATHER_CHANGE = {
  title: 'Weather changed',
  before: 'Old time',
  after: 'New time, same start',
  expiry: 'Expiry',
  confirm: 'Confirm new weather',
  noGain: 'Better weather never adds time.',
  staysWithout: 'A clock without a time never gains one.',
  becomesAllowance: 'This is an allowance time: the smallest limit of the old and new weather.',
  nextState: 'Clock will read',
};
