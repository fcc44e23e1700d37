import type { Outcome, Refusal, Time } from '../answer';

/** What a clock runs against. */
export type Limits =
  | Time
  /** Started without guidance: elapsed time only. */
  | { kind: 'none' }
  /** The weather changed to one that has no time for this fluid. */
  | { kind: 'void'; refusal: Refusal };

export function limitsFrom(outcome: Outcome): Limits {
  if (outcome.kind !== 'time') return { kind: 'none' };
  const { kind, basis, lower, upper } = outcome;
  return { kind, basis, lower, upper };
}

/** The limits after a change of weather. Only new fluid gives new time, so they never grow. */
export function tighten(limits: Limits, outcome: Outcome): Limits {
  if (limits.kind === 'void') return limits;
  if (outcome.kind !== 'time') return { kind: 'void', refusal: outcome };
  if (limits.kind === 'none') return limits;
  const lower = Math.min(limits.lower, outcome.lower);
  return limits.basis === 'allowance' || outcome.basis === 'allowance'
    ? { kind: 'time', basis: 'allowance', lower, upper: lower }
    : { kind: 'time', basis: 'holdover', lower, upper: Math.min(limits.upper, outcome.upper) };
}
