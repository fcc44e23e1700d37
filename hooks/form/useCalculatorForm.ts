import { useStore } from 'zustand';
import { calculate } from '@/src/domain/form/calculate';
import { withAircraft } from '@/src/domain/form/fluidEdits';
import { useApp } from '../useApp';
import { useDataSet, useSettings } from '../useSettings';

/** The Calculator's form, with the operator's aircraft values applied. */
export function useCalculatorForm() {
  const { calculator, reference } = useApp();
  const { form: storedForm, edit, weatherExpired } = useStore(calculator);
  const dataSet = useDataSet();
  const form = {
    ...storedForm,
    choice: withAircraft(storedForm.choice, reference.operator.aircraft),
  };
  return {
    form,
    dataSet,
    editForm: edit,
    hasWeatherExpired: weatherExpired,
  };
}

/** The result of the Calculator's form. It is derived on each render, so it is never stale. */
export function useCalculatorResult() {
  const { form, dataSet } = useCalculatorForm();
  const { tableType } = useSettings();
  return calculate(dataSet, tableType, form);
}
