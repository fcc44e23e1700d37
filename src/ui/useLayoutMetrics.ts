import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme';
import { SIZES, SPACING } from './tokens';

const MIN_HEIGHT_FOR_PINNED_FOOTER = 500;
const MIN_WIDTH_FOR_COLUMNS = 260;

export function useLayoutMetrics() {
  const { width, height } = useWindowDimensions();
  const { textScale } = useTheme();
  const contentWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.lg;
  return {
    contentWidth,
    isWide: width > SIZES.maxContentWidth,
    /** Side-by-side text does not fit at this text scale. */
    isNarrow: contentWidth / textScale < MIN_WIDTH_FOR_COLUMNS,
    /** A pinned footer would cover most of the content at this text scale. */
    isShort: height / textScale < MIN_HEIGHT_FOR_PINNED_FOOTER,
  };
}
