import type { Calculation } from '../calculation';
import type { Edition } from '../dataSet';
import { HOUR, MINUTE } from '../time';
import { limitsFrom, tighten, type Limits } from './limits';

// Stored as JSON, so a change of shape needs a migration.

/** Which data gave an answer. */
export interface Provenance extends Pick<
  Edition,
  'authorityId' | 'name' | 'agency' | 'season' | 'derivedFrom'
> {
  dataVersion: string;
  seasonEnded: boolean;
}

export interface StartChange {
  kind: 'start';
  at: number;
  from: number;
  to: number;
}

export interface WeatherChange {
  kind: 'weather';
  at: number;
  calculation: Calculation;
  dataVersion: string;
  /** The limits from then on. */
  limits: Limits;
}

export type StopReason = 'stopped' | 'auto-stopped' | 'treated-again' | 'wrong-entry';

/** One run of the clock, whole: no later setting or data changes how it reads. */
export interface Session {
  id: string;
  createdAt: number;
  /** When the final application began. */
  appliedAt: number;
  stop: { at: number; reason: StopReason } | null;
  provenance: Provenance;
  calculation: Calculation;
  changes: (StartChange | WeatherChange)[];
  /** The latest time that the session has seen. */
  seenAt: number;
  /** How far the device's time has been set back while the session ran. */
  setBackBy: number;
  flightNumber: string;
  takeOffAt: number | null;
}

export type Flight = Pick<Session, 'flightNumber' | 'takeOffAt'>;

export const AUTO_STOP_AFTER = 12 * HOUR;
const SET_BACK_TOLERANCE = MINUTE;

export type SessionStart = Pick<Session, 'appliedAt' | 'provenance' | 'calculation'>;

export const startSession = (id: string, start: SessionStart, now: number): Session => ({
  ...start,
  id,
  createdAt: now,
  stop: null,
  changes: [],
  seenAt: now,
  setBackBy: 0,
  flightNumber: '',
  takeOffAt: null,
});

/**
 * A session's time carries on forwards if the device's goes back. A jump back is never undone,
 * since the device's return to the right time looks just like time passing.
 */
function observeTime(session: Session, deviceTime: number): Session {
  const behind = session.seenAt - (deviceTime + session.setBackBy);
  return behind > SET_BACK_TOLERANCE
    ? { ...session, setBackBy: session.setBackBy + behind }
    : { ...session, seenAt: Math.max(deviceTime + session.setBackBy, session.seenAt) };
}

export const weatherChanges = ({ changes }: Session) =>
  changes.filter((change) => change.kind === 'weather');

const findLastWeatherChange = (session: Session, instant: number) =>
  weatherChanges(session).findLast(({ at }) => at <= instant);

/** The limits in force at an instant; by default, the latest. */
export const limitsOf = (session: Session, instant = Infinity): Limits =>
  findLastWeatherChange(session, instant)?.limits ?? limitsFrom(session.calculation.outcome);

/** The calculation in force at `instant`; by default, the latest. */
export const getLatestCalculation = (session: Session, instant = Infinity) =>
  (findLastWeatherChange(session, instant) ?? session).calculation;

export const moveStart = (session: Session, to: number, at: number): Session =>
  to === session.appliedAt
    ? session
    : {
        ...session,
        appliedAt: to,
        changes: [...session.changes, { kind: 'start', at, from: session.appliedAt, to }],
      };

export function changeWeather(
  session: Session,
  change: Omit<WeatherChange, 'kind' | 'limits'>,
): Session {
  const limits = tighten(limitsOf(session), change.calculation.outcome);
  return { ...session, changes: [...session.changes, { kind: 'weather', ...change, limits }] };
}

export const stopSession = (session: Session, reason: StopReason, at: number): Session => ({
  ...session,
  stop: session.stop ?? { at, reason },
});

/** Brings a running session up to the device's time, stopping it if its 12 hours are over. */
export function advance(session: Session, deviceTime: number): Session {
  const deadline = session.appliedAt + AUTO_STOP_AFTER;
  const observed = observeTime(session, deviceTime);
  // By the device's time, so that a date set back and then corrected cannot end a clock unasked.
  return deviceTime >= deadline ? stopSession(observed, 'auto-stopped', deadline) : observed;
}
