export interface Difference {
  where: string;
  before: string;
  after: string;
  /** Above 0 where the new season allows more than the old. For a cell, in minutes. */
  gain: number;
}

/** How one kind of value is shown, and which way allows more. */
export interface Scale<T> {
  show: (value: T) => string;
  gain: (before: T | undefined, after: T | undefined) => number;
}

/** The difference between an old and a new value, if there is one. */
export function differ<T>(
  where: (string | null)[],
  [before, after]: (T | undefined)[],
  scale: Scale<T>,
): Difference[] {
  const show = (value: T | undefined) => (value === undefined ? 'none' : scale.show(value));
  if (show(before) === show(after)) return [];
  const gain = scale.gain(before, after);
  return [
    { where: where.filter(Boolean).join(', '), before: show(before), after: show(after), gain },
  ];
}
