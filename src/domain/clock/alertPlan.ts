import { isSingle, type Time } from '../answer';
import type { AlertMode } from '../settings';
import { limitsOf, type Session } from './session';
import { boundAt, type Bound } from './status';

export interface PlannedAlert {
  /** Follows from the session and the limit, so it can be found again after any crash. */
  id: string;
  bound: Bound;
  basis: Time['basis'];
  /** When the limit passes, by the session's time. */
  limitAt: number;
  /** The same instant by the device's time. */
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
      const limitAt = boundAt(session, limits[bound]);
      const fireAt = limitAt - session.setBackBy;
      return { id: `${session.id}:${bound}`, bound, basis: limits.basis, limitAt, fireAt };
    })
    .filter(({ fireAt }) => fireAt > deviceTime);
}
