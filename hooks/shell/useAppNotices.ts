import { useStore } from 'zustand';
import { useRunningSession } from '../clock/useRunningSession';
import { useApp, useLaunchState } from '../useApp';

export function useAppNotices() {
  const { storage, reference, services } = useApp();
  const { failed, dismiss } = useStore(storage.failure);
  const applyUpdate = useLaunchState((state) => state.applyUpdate);
  const session = useRunningSession();
  return {
    hasSaveFailed: failed,
    dismissSaveFailure: dismiss,
    hasSeedFailed: reference.version !== services.data.version,
    // Applying an update reloads the page, so it is not offered while a clock runs.
    applyUpdate: session ? null : applyUpdate,
  };
}
