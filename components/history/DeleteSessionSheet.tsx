import { HISTORY } from '@/constants/history';
import { ConfirmSheet } from '@/src/ui/ConfirmSheet';

export function DeleteSessionSheet(props: { onConfirm: () => void; onClose: () => void }) {
  return (
    <ConfirmSheet
      title={HISTORY.deleteTitle}
      body={HISTORY.deleteBody}
      confirmLabel={HISTORY.deleteConfirm}
      {...props}
    />
  );
}
