import type { Outcome } from './answer';
import type { Dilution, FluidType, Variant } from './fluids';
import type { ResolvedSky } from './sky';
import type { TableType } from './tables';
import type { Tenths } from './temperature';

// Sessions store these as JSON, so a change of shape needs a migration.

/** What went on which wing. */
export interface Treatment {
  fluidId: string;
  fluidName: string;
  fluidType: FluidType;
  generic: boolean;
  dilution: Dilution | null;
  variant: Variant | null;
  tableType: TableType;
  lout: Tenths | null;
  rotationKt: number | null;
}

/** The weather that was looked up, and how it was arrived at. */
export interface Weather extends Omit<ResolvedSky, 'kind'> {
  oat: Tenths;
  report: { text: string; windy: boolean } | null;
}

export interface Calculation {
  treatment: Treatment;
  weather: Weather;
  outcome: Outcome;
}
