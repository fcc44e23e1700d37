export type NumberProblem = 'missing' | 'unreadable' | 'out-of-range';

export type Typed<T> = { value: T; problem: null } | { value: null; problem: NumberProblem };

// Stricter than Number(), which reads '', '1e1' and '0x5' as 0, 10 and 5.
const DECIMAL = /^[-+]?\d+(\.\d+)?$/;

/** Reads a number as crews type it, converts it, and holds the result to a range. */
export function parseDecimal<T extends number>(
  text: string,
  range: { min: number; max: number },
  convert: (typed: number) => T,
): Typed<T> {
  const plain = text.trim().replace('−', '-').replace(',', '.');
  if (plain === '') return { value: null, problem: 'missing' };
  if (!DECIMAL.test(plain)) return { value: null, problem: 'unreadable' };
  const value = convert(Number(plain));
  return value >= range.min && value <= range.max
    ? { value, problem: null }
    : { value: null, problem: 'out-of-range' };
}
