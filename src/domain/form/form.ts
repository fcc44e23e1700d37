import type { Dilution, FluidType, SpeedClass, Surface } from '../fluids';
import type { Report } from '../metar/report';
import { EMPTY_SKY, type Sky } from '../sky';
import type { TempUnit, Tenths } from '../temperature';

/** The part of the form that is remembered from one departure to the next. */
export interface FluidChoice {
  fluidType: FluidType | null;
  fluidId: string | null;
  dilution: Dilution | null;
  surface: Surface | null;
  speedClass: SpeedClass | null;
  rotationText: string;
}

/** Everything that the crew has entered, as they entered it. Answers are derived from it. */
export interface Form {
  choice: FluidChoice;
  /** Not remembered: the next truck may carry another brand. */
  loutText: string;
  /** Kept with the unit that it was typed in, so that no change of unit can reinterpret it. */
  oat: { text: string; unit: TempUnit };
  /** The warm OAT whose sign the crew has vouched for. */
  confirmedOat: Tenths | null;
  sky: Sky;
  report: Report | null;
  /** Whether the precipitation is still the report's proposal. */
  followsReport: boolean;
}

export type FormEdit = (form: Form) => Form;

export const EMPTY_FORM: Form = {
  choice: {
    fluidType: null,
    fluidId: null,
    dilution: null,
    surface: null,
    speedClass: null,
    rotationText: '',
  },
  loutText: '',
  oat: { text: '', unit: 'C' },
  confirmedOat: null,
  sky: EMPTY_SKY,
  report: null,
  followsReport: false,
};
