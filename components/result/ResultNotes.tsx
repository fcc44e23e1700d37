import { useState } from 'react';
import { APP } from '@/constants/app';
import { NOTES, REPORTED_WIND_NOTE } from '@/constants/notes';
import { RESULT } from '@/constants/result';
import type { Calculation } from '@/src/domain/calculation';
import { notesFor } from '@/src/domain/notes';
import { Button } from '@/src/ui/Button';
import { Hint } from '@/src/ui/Hint';
import { Column } from '@/src/ui/layout';
import { Notice } from '@/src/ui/Notice';
import { Sheet } from '@/src/ui/Sheet';
import { Text } from '@/src/ui/Text';

/** Shown above the details, so that it needs no scrolling. */
export function WindNotice({ calculation }: { calculation: Calculation }) {
  const { outcome, weather } = calculation;
  if (outcome.kind !== 'time' || !weather.report?.windy) return null;
  return <Notice message={REPORTED_WIND_NOTE} />;
}

export function ResultNotes({ calculation }: { calculation: Calculation }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { leading, further } = notesFor(calculation);
  if (leading.length === 0) return null;

  const openAction = { label: RESULT.allNotes, onPress: () => setIsSheetOpen(true) };
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <Column gap="xs">
      {leading.map((note, index) => (
        <Hint
          key={note}
          message={NOTES[note].brief}
          emphasized={note === 'no-guidance'}
          action={index === leading.length - 1 ? openAction : null}
        />
      ))}
      {isSheetOpen && (
        <Sheet
          title={RESULT.notes}
          onClose={closeSheet}
          footer={<Button label={APP.close} onPress={closeSheet} />}
        >
          {[...leading, ...further].map((note) => (
            <Column key={note} gap="none">
              <Text variant="bodyStrong" headingLevel={3}>
                {NOTES[note].topic}
              </Text>
              <Text color="muted">{NOTES[note].full}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </Column>
  );
}
