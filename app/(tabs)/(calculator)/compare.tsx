import { CompareView } from '@/components/compare/CompareView';
import { ResultGate } from '@/components/result/ResultGate';
import { COMPARE } from '@/constants/compare';
import { useCalculatorForm } from '@/hooks/form/useCalculatorForm';
import { readWeather } from '@/src/domain/form/calculate';

export default function CompareScreen() {
  const { dataSet, form } = useCalculatorForm();
  const weather = readWeather(dataSet, form).value;
  return (
    <ResultGate
      title={COMPARE.title}
      weather={weather}
      emptyState={{ title: COMPARE.emptyTitle, body: COMPARE.empty }}
    >
      {weather && <CompareView weather={weather} />}
    </ResultGate>
  );
}
