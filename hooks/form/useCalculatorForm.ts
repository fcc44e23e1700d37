import { useStore } from 'zustand';
import { calculate } from '@/src/domain/form/calculate';
import { withAircraft } from '@/src/domain/form/fluidEdits';
import { useApp } from '../useApp';
import { useDataSet, useSettings } from '../useSettings';

/** The Calculator's form and its result. The result is derived on each render, so it is never stale. */
export function useCalculatorForm() {
  const { calculator, reference } = useApp();
  const { form: storedForm, edit, weatherExpired } = useStore(calculator);
  const dataSet = useDataSet();
  const { tableType } = useSettings();
  const form = {
    ...storedForm,
    choice: withAircraft(storedForm.choice, reference.operator.aircraft),
  };
  return {
    form,
    dataSet,
    editForm: edit,
    hasWeatherExpired: weatherExpired,
    result: calculate(dataSet, tableType, form),
  };
}
