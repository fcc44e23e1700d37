import { router } from 'expo-router';
import { useState } from 'react';
import { CLOCK, START, WEATHER_CHANGE } from '@/constants/clock';
import { useClockActions } from '@/hooks/clock/useRunningSession';
import { useMoveStart } from '@/hooks/clock/useMoveStart';
import { openTab } from '@/hooks/navigation';
import type { Session } from '@/src/domain/clock/session';
import { Button, ButtonRow } from '@/src/ui/Button';
import { ConfirmSheet } from '@/src/ui/ConfirmSheet';
import { SheetModal } from '@/src/ui/Sheet';
import { StartTimePanel } from './StartTimePanel';

export function ClockActions({ session }: { session: Session }) {
  const [openSheet, setOpenSheet] = useState<'edit-start' | 'stop' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { stopClock } = useClockActions();
  const moveStart = useMoveStart(closeSheet);
  return (
    <>
      <ButtonRow>
        <Button label={WEATHER_CHANGE.title} onPress={() => router.navigate('/weather-change')} />
        <Button label={CLOCK.editStart} onPress={() => setOpenSheet('edit-start')} />
      </ButtonRow>
      <ButtonRow>
        <Button label={CLOCK.newCalculation} onPress={() => openTab('/')} />
        <Button label={CLOCK.stop} variant="primary" onPress={() => setOpenSheet('stop')} />
      </ButtonRow>
      {openSheet === 'edit-start' && (
        <SheetModal hasInput title={START.question} onClose={closeSheet}>
          <StartTimePanel
            treatment={session.calculation.treatment}
            editedSession={session}
            submitLabel={START.save}
            onSubmit={moveStart}
            onCancel={closeSheet}
          />
        </SheetModal>
      )}
      {openSheet === 'stop' && (
        <ConfirmSheet
          title={CLOCK.stopTitle}
          body={CLOCK.stopBody}
          confirmLabel={CLOCK.stopConfirm}
          cancelLabel={CLOCK.keepRunning}
          onConfirm={stopClock}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
