import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { tighten } from '@/src/domain/clock/limits';
import { getLatestCalculation, limitsOf, type Session } from '@/src/domain/clock/session';
import { getDeviceTimeAt, statusAt } from '@/src/domain/clock/status';
import {
  applyTreatment,
  calculateWeatherChange,
  createFormFromSession,
  getSessionDataSet,
} from '@/src/domain/clock/weatherChange';
import { needsSignCheck } from '@/src/domain/form/calculate';
import { clearWeather } from '@/src/domain/form/weatherEdits';
import { useFieldErrors, type FormController } from '../form/formController';
import { useCalculatorForm } from '../form/useCalculatorForm';
import { openTab } from '../navigation';
import { useApp } from '../useApp';
import { useNonReentrantAction } from '../useNonReentrantAction';

export function useWeatherChange(session: Session) {
  const { clock, reference } = useApp();
  const { source } = useLocalSearchParams<{ source?: string }>();
  const { form: calculatorForm, editForm: editCalculatorForm } = useCalculatorForm();
  const { treatment } = getLatestCalculation(session);
  const dataSet = getSessionDataSet(reference, session);

  const [form, editForm] = useState(() => {
    const initialForm =
      source === 'calculator'
        ? calculatorForm
        : createFormFromSession(session, clock.getState().time);
    return applyTreatment(initialForm, treatment, calculatorForm.choice.rotationText);
  });
  const { value, problems } = calculateWeatherChange(dataSet, treatment, form);
  const { errors, submitCount, validateFields } = useFieldErrors(problems);
  const controller: FormController = { form, dataSet, editForm, errors };

  const unconfirmedOat = value && needsSignCheck(value.weather, form) ? value.weather.oat : null;
  const calculation = unconfirmedOat === null ? value : null;
  const currentLimits = limitsOf(session);
  const nextLimits = calculation ? tighten(currentLimits, calculation.outcome) : currentLimits;
  const nextLight = useStore(clock, (state) => statusAt(session, state.time, nextLimits).light);

  const confirmChange = useNonReentrantAction(async () => {
    if (!validateFields(problems) || !calculation) return;
    const isSaved = await clock.getState().changeWeather(calculation, reference.version);
    if (!isSaved) return;
    // The Calculator's weather is superseded by this change.
    editCalculatorForm(clearWeather);
    openTab('/clock');
  });

  return {
    controller,
    treatment,
    submitCount,
    unconfirmedOat,
    preview: calculation && {
      outcome: calculation.outcome,
      currentLimits,
      nextLimits,
      nextLight,
      expiresAt: nextLimits.kind === 'time' ? getDeviceTimeAt(session, nextLimits.upper) : null,
    },
    confirmChange,
  };
}

export type WeatherChangePreview = NonNullable<ReturnType<typeof useWeatherChange>['preview']>;
