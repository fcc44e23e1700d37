import { MINUTE } from '../time';
import type { Limits } from './limits';
import { limitsOf, type Session } from './session';

export type Light = 'green' | 'amber' | 'red' | 'grey';
export type Bound = 'lower' | 'upper';

export interface ClockStatus {
  light: Light;
  limits: Limits;
  elapsed: number;
  /** The next limit to pass and the time until it. Once both have passed: the upper, and ≤ 0. */
  countdown: { bound: Bound; left: number } | null;
  /** From 0 to 1, of the upper limit. */
  progress: number;
}

/** The device time at which `minutes` have elapsed, allowing for any set-back of the device time. */
export const getDeviceTimeAt = (session: Session, minutes: number) =>
  session.appliedAt + minutes * MINUTE - session.setBackBy;

/** The clock at an instant of the session's own time. */
export function statusAt(
  session: Session,
  instant: number,
  limits = limitsOf(session),
): ClockStatus {
  const elapsed = Math.max(0, instant - session.appliedAt);
  if (limits.kind !== 'time') {
    const light = limits.kind === 'void' ? 'red' : 'grey';
    return { light, limits, elapsed, countdown: null, progress: light === 'red' ? 1 : 0 };
  }
  const lower = limits.lower * MINUTE;
  const upper = limits.upper * MINUTE;
  const bound = elapsed < lower && lower < upper ? 'lower' : 'upper';
  const trusted = session.setBackBy === 0;
  return {
    light: elapsed >= upper ? 'red' : elapsed < lower && trusted ? 'green' : 'amber',
    limits,
    elapsed,
    countdown: { bound, left: limits[bound] * MINUTE - elapsed },
    progress: elapsed >= upper ? 1 : elapsed / upper,
  };
}

export const statusAtStop = (session: Session) =>
  session.stop && statusAt(session, session.stop.at);

/** `takeOffAt` is known to the minute, so a weather change within that minute counts. */
export const getTakeOffCutoff = ({ takeOffAt }: Session) =>
  takeOffAt === null ? Infinity : takeOffAt + MINUTE - 1;

export function statusAtTakeOff(session: Session): ClockStatus | null {
  if (session.takeOffAt === null) return null;
  return statusAt(session, session.takeOffAt, limitsOf(session, getTakeOffCutoff(session)));
}
