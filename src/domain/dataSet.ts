import type { Condition } from './conditions';
import type { Dilution, FluidType, Variant } from './fluids';
import type { TablePair } from './tables';
import type { Tenths } from './temperature';
import { DAY } from './time';
import type { VisibilityTable } from './visibility';

/** Whose figures these are, and for which winter. */
export interface Edition {
  authorityId: string;
  /** As Settings offers it: "US". */
  name: string;
  /** The short name of the body behind it: "FAA". */
  agency: string;
  publication: string;
  season: string;
  issue: string;
  issuedOn: string;
  validUntil: string;
  /** For a provisional set, the agency whose figures it is derived from. */
  derivedFrom: string | null;
}

export interface Lout {
  dilution: Dilution;
  variant: Variant | null;
  /** A brand's own LOUT is both. A generic fluid spans the brands of its type. */
  coldest: Tenths;
  warmest: Tenths;
}

export interface HoldoverTables extends TablePair {
  variant: Variant | null;
  /** 1 where the publication prints one snow column, which all three then repeat. */
  snowColumns: 1 | 3;
}

export interface Fluid {
  id: string;
  type: FluidType;
  name: string;
  generic: boolean;
  /** Empty for Type I. */
  dilutions: Dilution[];
  louts: Lout[];
  holdover: HoldoverTables[];
  allowanceTableId: string | null;
}

export interface FrostTables extends TablePair {
  fluidType: FluidType;
  variant: Variant | null;
}

export interface AllowanceTables extends TablePair {
  /** The kind of fluid that it covers: "Type IV ethylene glycol". */
  fluids: string;
}

/** One authority's figures for one season. */
export interface DataSet {
  edition: Edition;
  /** The share of a standard time that stands in for a missing adjusted table. */
  adjustedFactor: number;
  fluids: Fluid[];
  frost: FrostTables[];
  allowance: AllowanceTables[];
  /** The coldest OAT at which a condition has a time. */
  conditionLimits: Partial<Record<Condition, Tenths>>;
  snowVisibility: VisibilityTable | null;
}

export const findFluid = (set: DataSet, id: string | null) =>
  set.fluids.find((fluid) => fluid.id === id);

export const findLout = (fluid: Fluid, dilution: Dilution | null, variant: Variant | null) =>
  fluid.louts.find((lout) => lout.dilution === dilution && lout.variant === variant);

export const variantsOf = (fluid: Fluid): Variant[] =>
  fluid.holdover.flatMap(({ variant }) => variant ?? []);

/** The variant of this fluid that goes with an aircraft. */
export const variantFor = (
  fluid: Fluid,
  { surface, speedClass }: { surface?: Variant | null; speedClass?: Variant | null },
) => variantsOf(fluid).find((variant) => variant === surface || variant === speedClass) ?? null;

/** `validUntil` is the season's last day, in UTC. */
export const seasonHasEnded = (edition: Edition, now: number) =>
  now >= Date.parse(edition.validUntil) + DAY;
