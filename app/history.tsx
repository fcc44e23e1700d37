import { HistoryList } from '@/components/history/HistoryList';
import { StackScreen } from '@/components/shell/AppScreen';
import { APP } from '@/constants/app';
import { HISTORY } from '@/constants/history';
import { useHistory, useHistoryExport } from '@/hooks/history/useHistory';
import { Button } from '@/src/ui/Button';
import { EmptyState, LoadingState } from '@/src/ui/EmptyState';
import { Notice } from '@/src/ui/Notice';
import { TextButton } from '@/src/ui/TextButton';

export default function HistoryScreen() {
  const { status, sessions, reloadSessions, loadNextPage, deleteSession } = useHistory();
  const { isExporting, hasExportFailed, exportHistory } = useHistoryExport();
  const hasSessions = status === 'ready' && sessions.length > 0;
  return (
    <StackScreen
      title={HISTORY.title}
      parentHref="/clock"
      scrollable={!hasSessions}
      headerRight={
        hasSessions && (
          <TextButton
            label={isExporting ? HISTORY.exporting : HISTORY.export}
            icon="share"
            disabled={isExporting}
            onPress={exportHistory}
          />
        )
      }
      footer={hasExportFailed && <Notice announce message={HISTORY.exportFailed} />}
    >
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && (
        <EmptyState icon="warning" title={HISTORY.failed}>
          <Button label={APP.retry} variant="primary" onPress={reloadSessions} />
        </EmptyState>
      )}
      {status === 'ready' && !hasSessions && (
        <EmptyState icon="history" title={HISTORY.empty} body={HISTORY.emptyHint} />
      )}
      {hasSessions && (
        <HistoryList sessions={sessions} onEndReached={loadNextPage} onDelete={deleteSession} />
      )}
    </StackScreen>
  );
}
