import { HOUR, occurrences, parseTimeOfDay, type TimeZone } from '../time';
import { AUTO_STOP_AFTER, type Session } from './session';

export const START_MAX_AGE = 6 * HOUR;

export type StartProblem = 'unreadable' | 'future' | 'too-old';
export type TakeOffProblem = 'unreadable' | 'future' | 'before-start';

/**
 * The instant that `text` names, within 18 hours before `now` or else after it. Where the end of
 * daylight saving repeats an hour, it is the earlier instant, which gives less time.
 */
export function resolveStart(text: string, zone: TimeZone, now: number): number | null {
  const minutes = parseTimeOfDay(text);
  if (minutes === null) return null;
  return occurrences(minutes, zone, now - 18 * HOUR, now + 8 * HOUR)[0] ?? null;
}

/** A running clock's own start may be kept however old it is: frost times outlast the 6 hours. */
export function startProblem(
  start: number,
  now: number,
  running: Session | null,
): StartProblem | null {
  if (start > now) return 'future';
  return now - start > START_MAX_AGE && start !== running?.appliedAt ? 'too-old' : null;
}

export function resolveTakeOff(
  text: string,
  zone: TimeZone,
  { appliedAt }: Session,
  now: number,
): { at: number | null; problem: TakeOffProblem | null } {
  if (text.trim() === '') return { at: null, problem: null };
  const minutes = parseTimeOfDay(text);
  if (minutes === null) return { at: null, problem: 'unreadable' };
  const candidates = occurrences(minutes, zone, appliedAt, appliedAt + AUTO_STOP_AFTER);
  const at = candidates.findLast((instant) => instant <= now);
  if (at !== undefined) return { at, problem: null };
  return { at: null, problem: candidates.length > 0 ? 'future' : 'before-start' };
}
