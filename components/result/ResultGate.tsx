import type { PropsWithChildren } from 'react';
import { APP } from '@/constants/app';
import { CALCULATOR } from '@/constants/calculator';
import { SEASON_CHECK } from '@/constants/result';
import { useCalculatorForm } from '@/hooks/form/useCalculatorForm';
import { openTab } from '@/hooks/navigation';
import { useSeason } from '@/hooks/useSeason';
import type { Weather } from '@/src/domain/calculation';
import { needsSignCheck } from '@/src/domain/form/calculate';
import { Button } from '@/src/ui/Button';
import { EmptyState } from '@/src/ui/EmptyState';
import { SignCheck } from '../form/SignCheck';
import { CalculatorSubscreen } from './CalculatorSubscreen';

interface ResultGateProps extends PropsWithChildren {
  title: string;
  /** Null if the form is incomplete. */
  weather: Weather | null;
  emptyState: { title: string; body: string };
}

/** Renders `children` only once the form is complete and the season and OAT sign are confirmed. */
export function ResultGate({ title, weather, emptyState, children }: ResultGateProps) {
  const { form, dataSet, editForm, hasWeatherExpired } = useCalculatorForm();
  const { edition, needsConfirmation, confirmSeason } = useSeason();

  if (!weather) {
    return (
      <CalculatorSubscreen title={title}>
        <EmptyState
          icon="calculator"
          title={emptyState.title}
          body={hasWeatherExpired ? CALCULATOR.staleWeather : emptyState.body}
        >
          <Button label={APP.toCalculator} variant="primary" onPress={() => openTab('/')} />
        </EmptyState>
      </CalculatorSubscreen>
    );
  }
  if (needsConfirmation) {
    return (
      <CalculatorSubscreen title={title}>
        <EmptyState
          icon="warning"
          title={SEASON_CHECK.title(edition)}
          body={SEASON_CHECK.body(edition)}
        >
          <Button label={SEASON_CHECK.confirm} onPress={confirmSeason} />
        </EmptyState>
      </CalculatorSubscreen>
    );
  }
  if (needsSignCheck(weather, form)) {
    return (
      <CalculatorSubscreen title={title}>
        <SignCheck oat={weather.oat} dataSet={dataSet} editForm={editForm} />
      </CalculatorSubscreen>
    );
  }
  return children;
}
