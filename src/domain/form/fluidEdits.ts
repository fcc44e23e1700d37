import { findFluid, type DataSet } from '../dataSet';
import { isSurface, type Aircraft, type Variant } from '../fluids';
import type { FluidChoice, Form } from './form';

/** The products and dilutions that `set` offers for `choice`, and its selected or implied fluid. */
export function getFluidOptions(set: DataSet, { fluidType, fluidId }: FluidChoice) {
  const products = set.fluids.filter(({ type }) => type === fluidType);
  // Type I has one entry for all brands, so there is no product to ask for.
  const isProductImplied = fluidType === 'I' && products.length === 1;
  const fluid = isProductImplied ? products[0] : products.find(({ id }) => id === fluidId);
  const offeredDilutions = (fluid ? [fluid] : products).flatMap(({ dilutions }) => dilutions);
  return { products, isProductImplied, fluid, offeredDilutions };
}

/** Clears a type, product or dilution that the set does not offer. It never picks another. */
function normalizeChoice(set: DataSet, choice: FluidChoice): FluidChoice {
  const { products, fluid, offeredDilutions } = getFluidOptions(set, choice);
  return {
    ...choice,
    fluidType: products.length > 0 ? choice.fluidType : null,
    fluidId: fluid?.id ?? null,
    dilution: offeredDilutions.find((dilution) => dilution === choice.dilution) ?? null,
  };
}

/** A remembered fluid that has gone from the data leaves nothing of itself selected. */
export function recallChoice(set: DataSet, remembered: FluidChoice): FluidChoice {
  const gone = remembered.fluidId !== null && !findFluid(set, remembered.fluidId);
  return normalizeChoice(set, gone ? { ...remembered, fluidType: null } : remembered);
}

export function chooseFluid(form: Form, set: DataSet, change: Partial<FluidChoice>): Form {
  const choice = normalizeChoice(set, { ...form.choice, ...change });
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
