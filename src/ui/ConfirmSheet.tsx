import { Button } from './Button';
import { useControlLabels } from './controlLabels';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const controlLabels = useControlLabels();
  function confirmAction() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant="primary" onPress={confirmAction} />
          <Button label={cancelLabel ?? controlLabels.cancel} onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{body}</Text>
    </Sheet>
  );
}
