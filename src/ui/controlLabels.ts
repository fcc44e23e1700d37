import { createContext, useContext } from 'react';

/** The labels of built-in buttons. The app supplies them, so that `src/ui` holds no wording. */
export interface ControlLabels {
  back: string;
  cancel: string;
  dismiss: string;
  done: string;
  loading: string;
}

export const ControlLabelsContext = createContext<ControlLabels | null>(null);

export function useControlLabels(): ControlLabels {
  const labels = useContext(ControlLabelsContext);
  if (!labels) throw new Error('useControlLabels must be called inside UiProvider');
  return labels;
}
