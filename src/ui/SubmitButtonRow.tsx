import { Button, ButtonRow } from './Button';
import { useControlLabels } from './controlLabels';

interface SubmitButtonRowProps {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
}

/** The Cancel and submit buttons of a sheet that takes input. */
export function SubmitButtonRow({ submitLabel, onSubmit, onCancel }: SubmitButtonRowProps) {
  const controlLabels = useControlLabels();
  return (
    <ButtonRow>
      <Button label={controlLabels.cancel} onPress={onCancel} />
      <Button label={submitLabel} variant="primary" onPress={onSubmit} />
    </ButtonRow>
  );
}
