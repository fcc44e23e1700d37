import { useState } from 'react';
import { formatClock } from '@/constants/format/times';
import { FLIGHT } from '@/constants/history';
import type { SaveFlight } from '@/hooks/history/useFlightForm';
import { useSettings } from '@/hooks/useSettings';
import type { Session } from '@/src/domain/clock/session';
import { DetailRow } from '@/src/ui/DetailList';
import { TextButton } from '@/src/ui/TextButton';
import { FlightSheet } from './FlightSheet';

export function FlightRow({ session, saveFlight }: { session: Session; saveFlight: SaveFlight }) {
  const { timeZone } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const takeOff =
    session.takeOffAt !== null && FLIGHT.tookOff(formatClock(session.takeOffAt, timeZone));
  const summary = [session.flightNumber, takeOff].filter(Boolean).join(' · ');
  return (
    <>
      <DetailRow label={FLIGHT.label}>
        <TextButton
          label={summary || FLIGHT.add}
          accessibilityLabel={summary ? FLIGHT.edit(summary) : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </DetailRow>
      {isSheetOpen && (
        <FlightSheet
          session={session}
          saveFlight={saveFlight}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
