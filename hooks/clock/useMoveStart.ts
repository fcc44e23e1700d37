import { useApp } from '../useApp';
import type { SubmitStartTime } from './useStartTimeField';

export function useMoveStart(onClose: () => void): SubmitStartTime {
  const { clock } = useApp();
  return async (startTime) => {
    const failure = await clock.getState().moveStart(startTime);
    if (failure === null) onClose();
    return failure;
  };
}
