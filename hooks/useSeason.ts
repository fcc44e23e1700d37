import { useStore } from 'zustand';
import { seasonHasEnded } from '@/src/domain/dataSet';
import { useApp } from './useApp';
import { useDataSet } from './useSettings';

export function useSeason() {
  const { clock, calculator } = useApp();
  const { edition } = useDataSet();
  const hasEnded = useStore(clock, (state) => seasonHasEnded(edition, state.deviceTime));
  const isConfirmed = useStore(calculator, (state) =>
    state.confirmedSeasons.includes(edition.authorityId),
  );
  return {
    edition,
    hasEnded,
    needsConfirmation: hasEnded && !isConfirmed,
    confirmSeason: () => calculator.getState().confirmSeason(edition.authorityId),
  };
}
