import { z } from 'zod';
import { parseDecimal } from '@/src/domain/decimal';
import type { Cell } from '@/src/domain/tables';
import { fromCelsius } from '@/src/domain/temperature';
import { createNameMatcher } from '../common/sheet';

/** A schema for text that `read` turns into a value, or into undefined if it cannot. */
const readAs = <T>(expected: string, read: (text: string) => T | undefined) =>
  z.string().transform((text, context) => {
    const value = read(text);
    if (value === undefined) context.addIssue(`${JSON.stringify(text)} is not ${expected}`);
    return value as T;
  });

export const orEmpty = <T>(schema: z.ZodType<T, string>) =>
  z.preprocess((text) => (text === '' ? null : text), schema.nullable());

export const text = z.string().min(1, 'is empty');

export const fluidId = text.toLowerCase();

/** `20` (which a spreadsheet may save as `20.0`), or `Adj-20` in any letter case. */
export const tableNumber = text.transform((number) =>
  number
    .toUpperCase()
    .replace('ADJ', 'Adj')
    .replace(/[.,]0+$/, ''),
);

export const oneOf = <T extends string>(names: readonly T[]) =>
  readAs(`one of ${names.join(', ')}`, createNameMatcher(names));

export const number = readAs(
  'a number',
  (typed) => parseDecimal(typed, { min: -Infinity, max: Infinity }, Number).value ?? undefined,
);

export const positiveNumber = number.refine((value) => value > 0, 'is not above 0');

export const celsius = number
  .refine((degrees) => degrees === Number(degrees.toFixed(1)), 'is finer than 0.1 °C')
  .refine((degrees) => Math.abs(degrees) < 100, 'is not a temperature in °C')
  .transform(fromCelsius);

// A spreadsheet saves 0:45 as 00:45:00.
const TIME = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const LONGEST_TIME = 24 * 60;

function readMinutes(typed: string): number | undefined {
  const [, hours, minutes] = TIME.exec(typed.trim()) ?? [];
  const total = Number(hours) * 60 + Number(minutes);
  // The cap catches minutes and seconds, such as 45:00.
  return total < LONGEST_TIME ? total : undefined;
}

function readCell(typed: string): Cell | undefined {
  if (typed.toLowerCase() === 'none') return null;
  const bounds = typed.split(/[-–−]/).map(readMinutes);
  const [lower, upper] = [bounds[0], bounds.at(-1)];
  return bounds.length <= 2 && lower !== undefined && upper !== undefined
    ? [lower, upper]
    : undefined;
}

export const timeCell = readAs('a time: write h:mm, h:mm - h:mm or none', readCell).refine(
  (cell) => !cell || cell[0] <= cell[1],
  'the bounds are swapped: the shorter time comes first',
);

export const singleTimeCell = timeCell.refine(
  (cell) => !cell || cell[0] >= cell[1],
  'takes a single time, not a range',
);
