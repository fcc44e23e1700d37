import { router } from 'expo-router';
import { useState } from 'react';
import { formatDay } from '@/constants/format/times';
import { useSettings } from '@/hooks/useSettings';
import type { Session } from '@/src/domain/clock/session';
import { Column } from '@/src/ui/layout';
import { List } from '@/src/ui/List';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { SessionRow } from './SessionRow';

interface HistoryListProps {
  sessions: Session[];
  onEndReached: () => void;
  onDelete: (id: string) => void;
}

const openSession = (id: string) => router.navigate({ pathname: '/session/[id]', params: { id } });

export function HistoryList({ sessions, onEndReached, onDelete }: HistoryListProps) {
  const { timeZone } = useSettings();
  const [pendingDeleteId, setPendingDeleteId] = useState<string | null>(null);

  function renderItem({ item: session, index }: { item: Session; index: number }) {
    const day = formatDay(session.appliedAt, timeZone);
    const previous = sessions[index - 1];
    const isFirstOfDay = !previous || formatDay(previous.appliedAt, timeZone) !== day;
    return (
      <Column>
        {isFirstOfDay && <SectionHeader title={day} />}
        <SessionRow session={session} onOpen={openSession} onDelete={setPendingDeleteId} />
      </Column>
    );
  }

  return (
    <>
      <List
        data={sessions}
        initialNumToRender={4}
        renderItem={renderItem}
        onEndReached={onEndReached}
      />
      {pendingDeleteId !== null && (
        <DeleteSessionSheet
          onConfirm={() => onDelete(pendingDeleteId)}
          onClose={() => setPendingDeleteId(null)}
        />
      )}
    </>
  );
}
