import type { Answer, TimeAnswer } from './answer';
import { findLout, type DataSet, type Fluid } from './dataSet';
import {
  FLUID_TYPES,
  isSurface,
  type Aircraft,
  type Dilution,
  type FluidType,
  type Variant,
} from './fluids';
import { lookUp, type Query } from './lookup';
import type { Tenths } from './temperature';

export interface Candidate<A extends Answer = Answer> {
  fluid: Fluid;
  dilution: Dilution | null;
  variant: Variant | null;
  answer: A;
  /** OAT less the LOUT; for a generic fluid, the warmest of its brands'. Null for Type I. */
  loutMargin: Tenths | null;
}

export interface Comparison {
  /** Each type's fluids, longest first; the type with the longest time leads. */
  usable: { fluidType: FluidType; candidates: Candidate<TimeAnswer>[] }[];
  unusable: Candidate[];
}

type Conditions = Pick<Query, 'tableType' | 'condition' | 'rotationKt'> & { oat: Tenths };

const hasTime = (candidate: Candidate): candidate is Candidate<TimeAnswer> =>
  candidate.answer.kind === 'time';

function suits(variant: Variant | null, fleet: Partial<Aircraft>): boolean {
  const fixed = variant && (isSurface(variant) ? fleet.surface : fleet.speedClass);
  return !fixed || fixed === variant;
}

/** Every fluid, dilution and variant in the same weather. */
export function compareFluids(
  set: DataSet,
  conditions: Conditions,
  fleet: Partial<Aircraft>,
): Comparison {
  const candidates = set.fluids.flatMap((fluid) =>
    fluid.holdover
      .filter(({ variant }) => suits(variant, fleet))
      .flatMap(({ variant }) =>
        (fluid.type === 'I' ? [null] : fluid.dilutions).map((dilution): Candidate => {
          const query = { ...conditions, fluidId: fluid.id, dilution, variant, lout: null };
          const lout = findLout(fluid, dilution, variant);
          const loutMargin = lout ? ((conditions.oat - lout.warmest) as Tenths) : null;
          return { fluid, dilution, variant, answer: lookUp(set, query), loutMargin };
        }),
      ),
  );
  // By the lower bound first: it is the time that a crew can count on.
  const timed = candidates
    .filter(hasTime)
    .sort((a, b) => b.answer.lower - a.answer.lower || b.answer.upper - a.answer.upper);
  const rank = (fluidType: FluidType) => timed.findIndex(({ fluid }) => fluid.type === fluidType);
  return {
    usable: FLUID_TYPES.filter((fluidType) => rank(fluidType) >= 0)
      .sort((a, b) => rank(a) - rank(b))
      .map((fluidType) => ({
        fluidType,
        candidates: timed.filter(({ fluid }) => fluid.type === fluidType),
      })),
    unusable: candidates.filter((candidate) => !hasTime(candidate)),
  };
}
