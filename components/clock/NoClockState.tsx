import { APP } from '@/constants/app';
import { CLOCK } from '@/constants/clock';
import { openTab } from '@/hooks/navigation';
import { Button } from '@/src/ui/Button';
import { EmptyState } from '@/src/ui/EmptyState';

export function NoClockState() {
  return (
    <EmptyState icon="timer" title={CLOCK.empty}>
      <Button label={APP.toCalculator} variant="primary" onPress={() => openTab('/')} />
    </EmptyState>
  );
}
