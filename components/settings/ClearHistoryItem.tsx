import { useState } from 'react';
import { HISTORY } from '@/constants/history';
import { useClearHistory } from '@/hooks/history/useHistory';
import { ConfirmSheet } from '@/src/ui/ConfirmSheet';
import { ListItem } from '@/src/ui/ListItem';

export function ClearHistoryItem() {
  const { isCleared, clearHistory } = useClearHistory();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListItem
        icon="trash"
        title={HISTORY.clear}
        subtitle={isCleared ? HISTORY.cleared : undefined}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={HISTORY.clearTitle}
          body={HISTORY.clearBody}
          confirmLabel={HISTORY.clearConfirm}
          onConfirm={clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
