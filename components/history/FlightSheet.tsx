import { TIME_FIELD } from '@/constants/clock';
import { FLIGHT } from '@/constants/history';
import { useFlightForm, type SaveFlight } from '@/hooks/history/useFlightForm';
import { useSettings } from '@/hooks/useSettings';
import type { Session } from '@/src/domain/clock/session';
import { FieldError } from '@/src/ui/FieldError';
import { Column } from '@/src/ui/layout';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Sheet } from '@/src/ui/Sheet';
import { SubmitButtonRow } from '@/src/ui/SubmitButtonRow';
import { Text } from '@/src/ui/Text';
import { TextField } from '@/src/ui/TextField';

const FLIGHT_NUMBER_MAX_LENGTH = 24;

interface FlightSheetProps {
  session: Session;
  saveFlight: SaveFlight;
  onClose: () => void;
}

export function FlightSheet({ session, saveFlight, onClose }: FlightSheetProps) {
  const { timeZone } = useSettings();
  const form = useFlightForm(session, saveFlight, onClose);
  const takeOffLabel = TIME_FIELD.label(FLIGHT.takeOff, timeZone);
  return (
    <Sheet
      hasInput
      title={FLIGHT.title}
      onClose={onClose}
      footer={
        <SubmitButtonRow
          submitLabel={FLIGHT.save}
          onSubmit={form.submitFlight}
          onCancel={onClose}
        />
      }
    >
      <Text variant="caption" color="muted">
        {FLIGHT.hint}
      </Text>
      <Column>
        <SectionHeader minor title={FLIGHT.number} />
        <TextField
          label={FLIGHT.number}
          variant="subheading"
          autoCapitalize="characters"
          maxLength={FLIGHT_NUMBER_MAX_LENGTH}
          value={form.flightNumber}
          onChangeText={form.setFlightNumber}
        />
        <SectionHeader minor title={takeOffLabel} />
        <TextField
          selectTextOnFocus
          label={takeOffLabel}
          variant="subheading"
          inputMode="numeric"
          placeholder={TIME_FIELD.placeholder}
          maxLength={5}
          value={form.takeOffText}
          invalid={form.error !== null}
          onChangeText={form.changeTakeOffText}
          onSubmitEditing={form.submitFlight}
        />
        <FieldError message={form.error} />
      </Column>
    </Sheet>
  );
}
