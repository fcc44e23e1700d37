import { z } from 'zod';
import {
  ALLOWANCE_CONDITIONS,
  CONDITIONS,
  HOLDOVER_CONDITIONS,
  INTENSITIES,
} from '@/src/domain/conditions';
import { DILUTIONS, FLUID_TYPES, VARIANTS } from '@/src/domain/fluids';
import { AUTHORITY_IDS } from './authorities';
import {
  celsius,
  fluidId,
  oneOf,
  orEmpty,
  positiveNumber,
  singleTimeCell,
  tableNumber,
  text,
  timeCell,
} from './cellSchemas';

const printedTable = z.strictObject({
  table: tableNumber,
  sourcePage: z.int().positive().nullish(),
});

export const SEASON_JSON = z.strictObject({
  authority: oneOf(AUTHORITY_IDS),
  authorityName: text,
  publication: text,
  season: text,
  issue: text,
  issuedOn: z.iso.date(),
  validUntil: z.iso.date(),
  adjustedFactor: z.number().positive().max(1),
  frostTable: printedTable,
  allowanceFluidsTable: printedTable.nullish(),
  allowanceTables: z.array(printedTable.extend({ fluids: text })).default([]),
  snowVisibilityTable: printedTable.nullish(),
});

export type SeasonInfo = z.output<typeof SEASON_JSON>;

const band = { below_c: orEmpty(celsius), down_to_c: orEmpty(celsius) };
const dilution = orEmpty(oneOf(DILUTIONS));
const variant = orEmpty(oneOf(VARIANTS));
const intensity = oneOf(INTENSITIES);

// A season may have fewer conditions, so each of these columns can be left out.
const conditionColumns = <C extends string>(conditions: readonly C[], cell: typeof timeCell) =>
  Object.fromEntries(conditions.map((name) => [name, cell.optional()])) as Record<
    C,
    z.ZodOptional<typeof timeCell>
  >;

const holdoverColumns = {
  table: tableNumber,
  ...band,
  dilution,
  ...conditionColumns(HOLDOVER_CONDITIONS, timeCell),
};

/** Each CSV file of a season, with a schema for each of its columns. */
export const CSV_FILES = {
  fluids: {
    name: 'fluids.csv',
    required: true,
    columns: {
      fluid: fluidId,
      fluid_type: oneOf(FLUID_TYPES),
      name: text,
      glycol: z.string().optional(),
      allowance_table: orEmpty(tableNumber).optional(),
    },
  },
  tables: {
    name: 'tables.csv',
    required: true,
    columns: {
      table: tableNumber,
      adjusted_table: orEmpty(tableNumber).optional(),
      fluid: fluidId,
      variant,
      source_page: orEmpty(positiveNumber),
      snow_columns: positiveNumber.transform(String).pipe(oneOf(['1', '3'])),
    },
  },
  holdover: { name: 'holdover.csv', required: true, columns: holdoverColumns },
  adjusted: { name: 'holdover-adjusted.csv', required: false, columns: holdoverColumns },
  frost: {
    name: 'frost.csv',
    required: true,
    columns: {
      fluid_type: oneOf(FLUID_TYPES),
      variant,
      ...band,
      dilution,
      standard: timeCell,
      adjusted: z.preprocess((typed) => (typed === '' ? undefined : typed), timeCell.optional()),
    },
  },
  louts: {
    name: 'lout.csv',
    required: true,
    columns: {
      fluid: fluidId,
      dilution: oneOf(DILUTIONS),
      variant,
      lout_c: celsius.refine((lout) => lout <= 0, 'a LOUT cannot be above 0 °C'),
    },
  },
  limits: {
    name: 'condition-limits.csv',
    required: true,
    columns: { condition: oneOf(CONDITIONS), down_to_c: celsius },
  },
  allowance: {
    name: 'allowance.csv',
    required: false,
    columns: {
      table: tableNumber,
      ...band,
      min_rotation_kt: positiveNumber,
      ...conditionColumns(ALLOWANCE_CONDITIONS, singleTimeCell),
    },
  },
  visibility: {
    name: 'snow-visibility.csv',
    required: false,
    columns: {
      up_to_sm: orEmpty(positiveNumber),
      up_to_m: orEmpty(positiveNumber),
      day_cold: intensity,
      day_warm: intensity,
      night_cold: intensity,
      night_warm: intensity,
    },
  },
};

type Files = typeof CSV_FILES;

export type Row<F extends keyof Files> = z.output<z.ZodObject<Files[F]['columns']>>;

export interface CsvFile<R> {
  name: string;
  /** Empty where the file is left out. */
  rows: (R & { line: number })[];
}

/** The files as read: a cell that could not be read is undefined. */
export type DraftFiles = { [F in keyof Files]: CsvFile<Partial<Row<F>>> };

/** The files once no fault is left. */
export type SeasonFiles = { [F in keyof Files]: CsvFile<Row<F>> };

/** Type I, and the tables that hold the lowest times of all the brands of a type. */
export const isGeneric = (id: string) => id.endsWith('-generic');
