import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRunningSession } from '../clock/useRunningSession';
import { useApp } from '../useApp';

export function useHistory() {
  const { status, sessions, reload, loadMore, remove } = useStore(useApp().history);
  const runningSessionId = useRunningSession()?.id;

  // An auto-stop adds a session while this screen is open.
  useEffect(() => {
    void reload();
  }, [reload, runningSessionId]);

  return {
    status,
    sessions,
    reloadSessions: () => void reload(),
    loadNextPage: () => void loadMore(),
    deleteSession: (id: string) => void remove(id),
  };
}

export function useHistoryExport() {
  const { history } = useApp();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');
  function exportHistory() {
    setStatus('exporting');
    history
      .getState()
      .exportCsv()
      .then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      );
  }
  return {
    isExporting: status === 'exporting',
    hasExportFailed: status === 'failed',
    exportHistory,
  };
}

export function useClearHistory() {
  const { history } = useApp();
  const [isCleared, setIsCleared] = useState(false);
  useFocusEffect(useCallback(() => setIsCleared(false), []));
  return { isCleared, clearHistory: () => void history.getState().clear().then(setIsCleared) };
}
