import { useState } from 'react';
import type { Theme } from './theme';

const DEFAULT_ROOT_FONT_SIZE = 16;

const readTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** react-native-web emits font sizes in px, which ignore the browser's font size setting. */
export function useTextScale(): Pick<Theme, 'textScale' | 'manualTextScale'> {
  const [textScale] = useState(readTextScale);
  return { textScale, manualTextScale: textScale };
}
