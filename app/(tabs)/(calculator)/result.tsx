import { ResultGate } from '@/components/result/ResultGate';
import { ResultView } from '@/components/result/ResultView';
import { RESULT } from '@/constants/result';
import { useCalculatorResult } from '@/hooks/form/useCalculatorForm';

export default function ResultScreen() {
  const calculation = useCalculatorResult().value;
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
