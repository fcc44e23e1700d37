import { START, TIME_FIELD } from '@/constants/clock';
import { tableTypeDetail, treatmentDetails } from '@/constants/readback';
import { useStartTimeField, type SubmitStartTime } from '@/hooks/clock/useStartTimeField';
import { useSettings } from '@/hooks/useSettings';
import type { Treatment } from '@/src/domain/calculation';
import type { Session } from '@/src/domain/clock/session';
import { DetailList } from '@/src/ui/DetailList';
import { FieldError } from '@/src/ui/FieldError';
import { IconButton } from '@/src/ui/IconButton';
import { Column, Row } from '@/src/ui/layout';
import { Notice } from '@/src/ui/Notice';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { SheetPanel } from '@/src/ui/Sheet';
import { SubmitButtonRow } from '@/src/ui/SubmitButtonRow';
import { Text } from '@/src/ui/Text';
import { TextField } from '@/src/ui/TextField';

interface StartTimePanelProps {
  treatment: Treatment;
  editedSession: Session | null;
  submitLabel: string;
  warning?: string;
  onSubmit: SubmitStartTime;
  onCancel: () => void;
}

export function StartTimePanel({
  treatment,
  editedSession,
  submitLabel,
  warning,
  onSubmit,
  onCancel,
}: StartTimePanelProps) {
  const { timeZone } = useSettings();
  const field = useStartTimeField(editedSession, onSubmit);
  const label = TIME_FIELD.label(START.field, timeZone);
  return (
    <SheetPanel
      title={START.question}
      footer={
        <SubmitButtonRow
          submitLabel={submitLabel}
          onSubmit={field.submitStartTime}
          onCancel={onCancel}
        />
      }
    >
      <Text variant="caption" color="muted">
        {START.hint}
      </Text>
      {warning && <Notice message={warning} />}
      {/* Above the field: the sheet grows upwards, so the step buttons do not move. */}
      {field.gainedMinutes > 0 && <Notice announce message={START.gain(field.gainedMinutes)} />}
      <Column>
        <SectionHeader minor title={label} />
        <Row align="stretch">
          <IconButton
            outlined
            accessibilityLabel={START.earlier}
            icon="minus"
            onPress={() => field.stepMinutes(-1)}
          />
          <TextField
            fill
            selectTextOnFocus
            label={label}
            variant="title"
            textAlign="center"
            inputMode="numeric"
            maxLength={5}
            value={field.text}
            invalid={field.error !== null}
            onChangeText={field.changeText}
            onSubmitEditing={field.submitStartTime}
          />
          <IconButton
            outlined
            accessibilityLabel={START.later}
            icon="plus"
            onPress={() => field.stepMinutes(1)}
          />
        </Row>
        <FieldError message={field.error} />
        {field.error === null && (
          <Text variant="captionStrong" align="center">
            {field.validStartTime === null
              ? TIME_FIELD.unreadable
              : START.readback(field.validStartTime, field.now)}
          </Text>
        )}
      </Column>
      <DetailList details={[...treatmentDetails(treatment), tableTypeDetail(treatment)]} />
    </SheetPanel>
  );
}
