import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Flight, Session } from '@/src/domain/clock/session';
import { useApp } from '../useApp';

type SessionQuery =
  { status: 'loading' | 'failed' | 'missing' } | { status: 'ready'; session: Session };

export function usePastSession(id: string) {
  const { history } = useApp();
  const [query, setQuery] = useState<SessionQuery>(() => {
    const session = history.getState().sessions.find((candidate) => candidate.id === id);
    return session ? { status: 'ready', session } : { status: 'loading' };
  });
  const loadedId = query.status === 'ready' ? query.session.id : null;

  useEffect(() => {
    if (loadedId === id) return;
    history
      .getState()
      .find(id)
      .then(
        (session) => setQuery(session ? { status: 'ready', session } : { status: 'missing' }),
        () => setQuery({ status: 'failed' }),
      );
  }, [history, id, loadedId]);

  async function saveFlight(flight: Flight): Promise<boolean> {
    if (query.status !== 'ready') return false;
    const isSaved = await history.getState().setFlight(query.session, flight);
    if (isSaved) setQuery({ status: 'ready', session: { ...query.session, ...flight } });
    return isSaved;
  }

  async function deleteSession() {
    const isDeleted = await history.getState().remove(id);
    if (isDeleted) router.dismissTo('/history');
  }

  return { query, saveFlight, deleteSession: () => void deleteSession() };
}
