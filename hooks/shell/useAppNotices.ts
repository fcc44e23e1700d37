import { useStore } from 'zustand';
import { useApp, useLaunchState } from '../useApp';

export function useAppNotices() {
  const { clock, storage, reference, services } = useApp();
  const { failed, dismiss } = useStore(storage.failure);
  const applyUpdate = useLaunchState((state) => state.applyUpdate);
  // Applying an update reloads the page, so it is not offered while a clock runs.
  const offeredUpdate = useStore(clock, (state) => (state.running ? null : applyUpdate));
  return {
    hasSaveFailed: failed,
    dismissSaveFailure: dismiss,
    hasSeedFailed: reference.version !== services.data.version,
    applyUpdate: offeredUpdate,
  };
}
