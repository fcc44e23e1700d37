import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { readWeather, type Problems } from '@/src/domain/form/calculate';
import { useFieldErrors, type FormController } from './formController';
import { useCalculatorForm, useCalculatorResult } from './useCalculatorForm';

export function useCalculatorScreen() {
  const { form, dataSet, editForm, hasWeatherExpired } = useCalculatorForm();
  const result = useCalculatorResult();
  const { errors, submitCount, validateFields } = useFieldErrors(result.problems);
  const controller: FormController = { form, dataSet, editForm, errors };

  function submitTo(href: '/result' | '/compare', problems: Problems | null) {
    Keyboard.dismiss();
    if (validateFields(problems)) router.navigate(href);
  }

  return {
    controller,
    submitCount,
    hasWeatherExpired,
    openResult: () => submitTo('/result', result.problems),
    openCompare: () => submitTo('/compare', readWeather(dataSet, form).problems),
  };
}
