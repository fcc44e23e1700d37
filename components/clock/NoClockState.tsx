import { APP } from '@/constants/app';
import { CLOCK, stateName } from '@/constants/clock';
import { formatClock } from '@/constants/format/times';
import { useAutoStoppedSession } from '@/hooks/clock/useRunningSession';
import { openTab } from '@/hooks/navigation';
import { useSettings } from '@/hooks/useSettings';
import { statusAt } from '@/src/domain/clock/status';
import { Button } from '@/src/ui/Button';
import { EmptyState } from '@/src/ui/EmptyState';
import { Notice } from '@/src/ui/Notice';

export function NoClockState() {
  return (
    <>
      <AutoStopNotice />
      <EmptyState icon="timer" title={CLOCK.empty}>
        <Button label={APP.toCalculator} variant="primary" onPress={() => openTab('/')} />
      </EmptyState>
    </>
  );
}

/** A 12-hour frost time expires at the instant of the auto-stop, so its red light is never shown. */
function AutoStopNotice() {
  const session = useAutoStoppedSession();
  const { timeZone } = useSettings();
  if (!session?.stop) return null;
  const { at } = session.stop;
  return (
    <Notice
      announce
      message={CLOCK.describeAutoStop(stateName(statusAt(session, at)), formatClock(at, timeZone))}
    />
  );
}
