import { CLOCK, SECOND_CLOCK, START } from '@/constants/clock';
import { useStartClock } from '@/hooks/clock/useStartClock';
import type { Calculation } from '@/src/domain/calculation';
import { weatherChanges } from '@/src/domain/clock/session';
import { Button } from '@/src/ui/Button';
import { ListCard } from '@/src/ui/Card';
import { ListItem } from '@/src/ui/ListItem';
import { SheetModal, SheetPanel } from '@/src/ui/Sheet';
import { Text } from '@/src/ui/Text';
import { StartTimePanel } from './StartTimePanel';

interface StartClockSheetProps {
  calculation: Calculation;
  onClose: () => void;
}

/** Both steps share one modal: iOS cannot present a modal while it is dismissing another. */
export function StartClockSheet({ calculation, onClose }: StartClockSheetProps) {
  const {
    needsReplacementReason,
    correctedSession,
    setReplacement,
    openWeatherChange,
    startClock,
  } = useStartClock(calculation, onClose);
  const dropsWeatherChanges =
    correctedSession !== null && weatherChanges(correctedSession).length > 0;
  const reasons = [
    { ...SECOND_CLOCK.treatedAgain, onPress: () => setReplacement('treated-again') },
    { ...SECOND_CLOCK.wrongEntry, onPress: () => setReplacement('wrong-entry') },
    { ...SECOND_CLOCK.weatherChanged, onPress: openWeatherChange },
  ];
  return (
    <SheetModal
      hasInput={!needsReplacementReason}
      title={needsReplacementReason ? SECOND_CLOCK.title : START.question}
      onClose={onClose}
    >
      {needsReplacementReason ? (
        <SheetPanel
          title={SECOND_CLOCK.title}
          footer={<Button label={CLOCK.keepRunning} onPress={onClose} />}
        >
          <Text color="muted">{SECOND_CLOCK.body}</Text>
          <ListCard>
            {reasons.map(({ title, detail, onPress }) => (
              <ListItem key={title} title={title} subtitle={detail} onPress={onPress} />
            ))}
          </ListCard>
        </SheetPanel>
      ) : (
        <StartTimePanel
          treatment={calculation.treatment}
          editedSession={correctedSession}
          submitLabel={START.confirm}
          warning={dropsWeatherChanges ? SECOND_CLOCK.dropsWeatherChanges : undefined}
          onSubmit={startClock}
          onCancel={onClose}
        />
      )}
    </SheetModal>
  );
}
