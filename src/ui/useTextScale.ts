import { useWindowDimensions } from 'react-native';
import type { Theme } from './theme';

export function useTextScale(): Pick<Theme, 'textScale' | 'manualTextScale'> {
  return { textScale: useWindowDimensions().fontScale, manualTextScale: 1 };
}
