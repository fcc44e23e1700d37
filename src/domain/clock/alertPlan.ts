import { isSingle, type Time } from '../answer';
import type { AlertMode } from '../settings';
import { limitsOf, type Session } from './session';
import { getDeviceTimeAt, type Bound } from './status';

export interface PlannedAlert {
  /** Follows from the session and the limit, so it can be found again after any crash. */
  id: string;
  bound: Bound;
  basis: Time['basis'];
  /** The device time at which the limit passes. */
  fireAt: number;
}

/** A single time alerts in every mode: a clock must never go from green to red in silence. */
export function alertingBounds(time: Time, mode: AlertMode): Bound[] {
  if (isSingle(time)) return ['upper'];
  return mode === 'both' ? ['lower', 'upper'] : [mode];
}

/** The alerts that the device should hold for a session. */
export function planAlerts(session: Session, mode: AlertMode, deviceTime: number): PlannedAlert[] {
  const limits = limitsOf(session);
  if (session.stop || limits.kind !== 'time') return [];
  return alertingBounds(limits, mode)
    .map((bound) => {
      const fireAt = getDeviceTimeAt(session, limits[bound]);
      return { id: `${session.id}:${bound}`, bound, basis: limits.basis, fireAt };
    })
    .filter(({ fireAt }) => fireAt > deviceTime);
}
