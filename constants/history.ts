import type { StartChange, StopReason } from '@/src/domain/clock/session';
import type { TakeOffProblem } from '@/src/domain/clock/startTime';
import type { TimeZone } from '@/src/domain/time';
import { START_PROBLEMS, TIME_FIELD } from './clock';
import { formatClock } from './format/times';

export const HISTORY = {
  title: 'History',
  empty: 'No sessions yet.',
  emptyHint: 'Each clock is kept here once it stops.',
  failed: 'History could not be read. Nothing has been deleted.',
  export: 'Export',
  exporting: 'Exporting…',
  exportFailed: 'The history could not be exported. Free some space and try again.',
  atTakeOff: 'At take-off',
  atStop: 'At stop',
  delete: 'Delete',
  deleteSession: (name: string) => `Delete ${name}`,
  deleteTitle: 'Delete this session?',
  deleteBody: 'Its record is removed from this device for good.',
  deleteConfirm: 'Delete session',
  clear: 'Clear history',
  clearTitle: 'Clear all history?',
  clearBody:
    'Every past session is removed from this device for good. A running clock and its alerts stay.',
  clearConfirm: 'Delete all past sessions',
  cleared: 'History cleared.',
};

export const SESSION = {
  title: 'Session',
  missingTitle: 'No such session',
  missing: 'It may have been deleted, or the link is incomplete.',
  toHistory: 'Go to History',
  date: 'Date',
  started: 'Application began',
  firstAnswer: 'As started',
  data: 'Data',
  dataVersion: 'Data version',
  intensity: 'Intensity',
  lookedUp: 'Table gives',
  limitsAfterChange: 'New time, same start',
  otherVersion: 'This was calculated with another data version, so its table cannot be opened.',
  startMoved: (at: string) => `${at} · Start moved`,
  weatherChanged: (at: string) => `${at} · Weather changed`,
  move: ({ from, to }: StartChange, zone: TimeZone) =>
    `From ${formatClock(from, zone)} to ${formatClock(to, zone)}`,
};

export const STOP_REASONS: Record<StopReason, string> = {
  stopped: 'Stopped',
  'auto-stopped': 'Stopped after 12 hours',
  'treated-again': 'Stopped: treated again',
  'wrong-entry': 'Stopped: wrong entry',
};

export const FLIGHT = {
  label: 'Flight',
  add: 'Add flight or take-off',
  edit: (summary: string) => `Edit flight: ${summary}`,
  title: 'Flight and take-off',
  hint: 'Both are optional, and can be added later.',
  number: 'Flight number',
  takeOff: 'Take-off time',
  tookOff: (time: string) => `Take-off ${time}`,
  save: 'Save',
};

export const TAKE_OFF_PROBLEMS: Record<TakeOffProblem | 'not-saved', string> = {
  unreadable: TIME_FIELD.unreadable,
  future: 'The take-off cannot be in the future.',
  'before-start': 'The take-off must be within 12 hours after the application began.',
  'not-saved': START_PROBLEMS['not-saved'],
};
