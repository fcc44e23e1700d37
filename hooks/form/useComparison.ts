import { problemMessage } from '@/constants/calculator';
import type { Weather } from '@/src/domain/calculation';
import { compareFluids, type Candidate } from '@/src/domain/compare';
import { isAllowanceCondition } from '@/src/domain/conditions';
import { parseRotation } from '@/src/domain/fluids';
import { chooseFluid, variantChoice } from '@/src/domain/form/fluidEdits';
import { goBack } from '../navigation';
import { useReference, useSettings } from '../useSettings';
import type { FormController } from './formController';
import { useCalculatorForm } from './useCalculatorForm';

export function useComparison({ oat, condition }: Weather) {
  const { form, dataSet, editForm } = useCalculatorForm();
  const { tableType, tempUnit } = useSettings();
  const { aircraft } = useReference().operator;
  const rotation = parseRotation(form.choice.rotationText);
  const needsRotation = isAllowanceCondition(condition);
  const rotationProblem = needsRotation ? rotation.problem : null;

  const controller: FormController = {
    form,
    dataSet,
    editForm,
    errors: rotationProblem
      ? { rotation: problemMessage('rotation', rotationProblem, tempUnit) }
      : {},
  };

  function selectCandidate({ fluid, dilution, variant }: Candidate) {
    const change = {
      fluidType: fluid.type,
      fluidId: fluid.id,
      dilution,
      ...variantChoice(variant),
    };
    editForm((current) => chooseFluid(current, dataSet, change));
    goBack('/');
  }

  const conditions = { tableType, oat, condition, rotationKt: rotation.value };
  return {
    controller,
    needsRotation,
    /** Null while the rotation speed is needed and missing or invalid. */
    comparison: rotationProblem ? null : compareFluids(dataSet, conditions, aircraft),
    selectCandidate,
  };
}
