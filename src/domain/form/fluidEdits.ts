import { findFluid, type DataSet } from '../dataSet';
import { isSurface, type Aircraft, type Variant } from '../fluids';
import type { FluidChoice, Form } from './form';

/** Clears a type, product or dilution that the set does not offer. It never picks another. */
export function fitChoice(set: DataSet, choice: FluidChoice): FluidChoice {
  const ofType = set.fluids.filter(({ type }) => type === choice.fluidType);
  // Type I has one entry for all brands, so there is no product to ask for.
  const fluid =
    choice.fluidType === 'I' && ofType.length === 1
      ? ofType[0]
      : ofType.find(({ id }) => id === choice.fluidId);
  const offered = (fluid ? [fluid] : ofType).flatMap(({ dilutions }) => dilutions);
  return {
    ...choice,
    fluidType: ofType.length > 0 ? choice.fluidType : null,
    fluidId: fluid?.id ?? null,
    dilution: offered.find((dilution) => dilution === choice.dilution) ?? null,
  };
}

/** A remembered fluid that has gone from the data leaves nothing of itself selected. */
export function recallChoice(set: DataSet, remembered: FluidChoice): FluidChoice {
  const gone = remembered.fluidId !== null && !findFluid(set, remembered.fluidId);
  return fitChoice(set, gone ? { ...remembered, fluidType: null } : remembered);
}

export function chooseFluid(form: Form, set: DataSet, change: Partial<FluidChoice>): Form {
  const choice = fitChoice(set, { ...form.choice, ...change });
  const sameFluid =
    choice.fluidId === form.choice.fluidId && choice.dilution === form.choice.dilution;
  return { ...form, choice, loutText: sameFluid ? form.loutText : '' };
}

export function variantChoice(variant: Variant | null): Partial<FluidChoice> {
  if (variant === null) return {};
  return isSurface(variant) ? { surface: variant } : { speedClass: variant };
}

/** What the operator has fixed about the fleet overrides what was entered. */
export const withAircraft = (choice: FluidChoice, aircraft: Partial<Aircraft>): FluidChoice => ({
  ...choice,
  surface: aircraft.surface ?? choice.surface,
  speedClass: aircraft.speedClass ?? choice.speedClass,
  rotationText: aircraft.rotationKt?.toString() ?? choice.rotationText,
});
