import { parseDecimal, type Typed } from './decimal';

/** Whole tenths of a degree Celsius: the only temperature unit inside the app. */
export type Tenths = number & { readonly unit: 'tenths of °C' };

export const TEMP_UNITS = ['C', 'F'] as const;
export type TempUnit = (typeof TEMP_UNITS)[number];

/** A tie goes colder. */
export function fromCelsius(celsius: number): Tenths {
  // toFixed removes the binary noise that would hide a tie; adding 0 turns −0 into 0.
  return (Math.ceil(Number((celsius * 10).toFixed(9)) - 0.5) + 0) as Tenths;
}

export const toCelsius = (temperature: Tenths) => temperature / 10;

const FROM_UNIT = { C: fromCelsius, F: (degrees: number) => fromCelsius(((degrees - 32) * 5) / 9) };

/** Whole degrees if they convert back to `temperature`, so 38 °F is not read back as 37.9. */
function toFahrenheit(temperature: Tenths): number {
  const degrees = Math.round((temperature * 9) / 5 + 320) / 10;
  const wholeDegrees = Math.round(degrees);
  return FROM_UNIT.F(wholeDegrees) === temperature ? wholeDegrees : degrees;
}

const toUnit = (temperature: Tenths, unit: TempUnit) =>
  unit === 'C' ? toCelsius(temperature) : toFahrenheit(temperature);

export const OAT_RANGE = { min: fromCelsius(-60), max: fromCelsius(15) };
export const LOUT_RANGE = { min: OAT_RANGE.min, max: fromCelsius(0) };
const ANY_TEMPERATURE = { min: -9999, max: 9999 };

export const parseOat = (text: string, unit: TempUnit): Typed<Tenths> =>
  parseDecimal(text, OAT_RANGE, FROM_UNIT[unit]);

export const parseLout = (text: string): Typed<Tenths> =>
  parseDecimal(text, LOUT_RANGE, fromCelsius);

export const typedTemperature = (temperature: Tenths, unit: TempUnit) =>
  String(toUnit(temperature, unit)).replace('-', '−');

/** What was typed, in another unit. Text that is not a number stays as it is. */
export function convertTyped(text: string, from: TempUnit, to: TempUnit): string {
  const { value } = parseDecimal(text, ANY_TEMPERATURE, FROM_UNIT[from]);
  return from === to || value === null ? text : typedTemperature(value, to);
}

export function flipSign(text: string): string {
  const typed = text.trim();
  return /^[-−]/.test(typed) ? typed.slice(1) : `−${typed.replace(/^\+/, '')}`;
}
