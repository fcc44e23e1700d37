import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DeleteSessionSheet } from '@/components/history/DeleteSessionSheet';
import { SessionRecord } from '@/components/history/SessionRecord';
import { StackScreen } from '@/components/shell/AppScreen';
import { HISTORY, SESSION } from '@/constants/history';
import { usePastSession } from '@/hooks/history/usePastSession';
import { Button } from '@/src/ui/Button';
import { EmptyState, LoadingState } from '@/src/ui/EmptyState';
import { TextButton } from '@/src/ui/TextButton';

export default function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, saveFlight, deleteSession } = usePastSession(id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <StackScreen
      title={SESSION.title}
      parentHref="/history"
      headerRight={
        query.status === 'ready' && (
          <TextButton
            label={HISTORY.delete}
            icon="trash"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
    >
      {query.status === 'loading' && <LoadingState />}
      {query.status === 'failed' && <EmptyState icon="warning" title={HISTORY.failed} />}
      {query.status === 'missing' && (
        <EmptyState icon="history" title={SESSION.missingTitle} body={SESSION.missing}>
          <Button
            label={SESSION.toHistory}
            variant="primary"
            onPress={() => router.dismissTo('/history')}
          />
        </EmptyState>
      )}
      {query.status === 'ready' && (
        <SessionRecord session={query.session} saveFlight={saveFlight} />
      )}
      {isConfirmingDelete && (
        <DeleteSessionSheet
          onConfirm={deleteSession}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </StackScreen>
  );
}
