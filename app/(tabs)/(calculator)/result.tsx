import { ResultGate } from '@/components/result/ResultGate';
import { ResultView } from '@/components/result/ResultView';
import { RESULT } from '@/constants/result';
import { useCalculatorForm } from '@/hooks/form/useCalculatorForm';

export default function ResultScreen() {
  const calculation = useCalculatorForm().result.value;
  return (
    <ResultGate
      title={RESULT.title}
      weather={calculation?.weather ?? null}
      emptyState={{ title: RESULT.emptyTitle, body: RESULT.empty }}
    >
      {calculation && <ResultView calculation={calculation} />}
    </ResultGate>
  );
}
