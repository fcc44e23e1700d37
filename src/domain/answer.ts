import type { Condition } from './conditions';
import type { Dilution } from './fluids';
import type { Band, TableType } from './tables';
import type { Tenths } from './temperature';

export interface CellReference {
  row: number;
  column: number;
  band: Band;
  dilution: Dilution | null;
  condition: Condition;
}

/** The table that an answer was read from, and the cell where it got that far. */
export interface Source {
  tableId: string;
  tableNumber: string | null;
  tableType: TableType;
  cell: CellReference | null;
}

/** Minutes. Equal bounds are a single time. */
export interface Time {
  kind: 'time';
  basis: 'holdover' | 'allowance';
  lower: number;
  upper: number;
}

export interface TimeAnswer extends Time {
  source: Source;
  /** The share of the standard time that was taken for want of an adjusted table. */
  cutTo: number | null;
}

export type NoGuidanceReason =
  | { rule: 'condition-not-covered' | 'empty-cell' | 'no-band' }
  | { rule: 'condition-limit'; coldest: Tenths }
  | { rule: 'not-validated' | 'diluted' | 'speed-class' }
  | { rule: 'rotation-speed'; minimumKt: number };

export type Refusal =
  | { kind: 'below-lout'; lout: Tenths; source: Source }
  | { kind: 'not-usable'; rule: 'not-listed' | 'dilution' | 'no-band'; source: Source | null }
  | ({ kind: 'no-guidance'; source: Source } & NoGuidanceReason);

/** What the tables say once they have everything they need. */
export type Outcome = TimeAnswer | Refusal;

export type Input =
  | 'fluid'
  | 'dilution'
  | 'variant'
  | 'oat'
  | 'condition'
  | 'intensity'
  | 'mix'
  | 'visibility'
  | 'daylight'
  | 'lout'
  | 'rotation';

export interface NeedsInput {
  kind: 'needs-input';
  inputs: Input[];
}

export type Answer = Outcome | NeedsInput;

export const needs = (...inputs: Input[]): NeedsInput => ({ kind: 'needs-input', inputs });

export const isSingle = (time: Pick<Time, 'lower' | 'upper'>) => time.lower === time.upper;

/** Without guidance a clock still runs, with no limits. An unusable fluid has none. */
export const allowsClock = (outcome: Outcome) =>
  outcome.kind === 'time' || outcome.kind === 'no-guidance';
