import type { Reference } from '@/src/domain/dataPackage';
import { findFluid } from '@/src/domain/dataSet';
import { InputError } from '../common/command';
import type { OperatorConfig } from './operatorFile';

/** Leaves only the operator's fluids in the package, so that no screen can offer another. */
export function keepOperatorFluids(
  sets: Reference['sets'],
  config: OperatorConfig,
): Reference['sets'] {
  const { allowedProductIds: allowed, presetSettings, fileName } = config;
  if (!allowed) return sets;
  const refuse = (problem: string) => new InputError(`${fileName}: allowedProductIds: ${problem}`);

  const unknown = allowed.filter((id) => !sets.some((set) => findFluid(set, id)));
  if (unknown.length > 0) throw refuse(`unknown fluid "${unknown.join('", "')}"`);

  const narrowed = sets
    .map((set) => ({ ...set, fluids: set.fluids.filter(({ id }) => allowed.includes(id)) }))
    .filter(({ fluids }) => fluids.length > 0);
  const [first, ...others] = narrowed;
  const preset = presetSettings.authorityId;
  if (!first || (preset && !narrowed.some(({ edition }) => edition.authorityId === preset))) {
    throw refuse('none of these fluids is in the preset authority’s figures');
  }
  return [first, ...others];
}
