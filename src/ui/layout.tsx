import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from './tokens';

interface ColumnProps extends PropsWithChildren {
  gap?: keyof typeof gapStyles;
  /** Takes the remaining space along the parent's main axis. */
  fill?: boolean;
  align?: keyof typeof alignStyles;
}

export function Column({ gap = 'sm', fill, align, children }: ColumnProps) {
  return (
    <View style={[gapStyles[gap], fill && layoutStyles.fill, align && alignStyles[align]]}>
      {children}
    </View>
  );
}

export function Row({
  gap = 'sm',
  fill,
  align = 'center',
  wrap,
  children,
}: ColumnProps & { wrap?: boolean }) {
  return (
    <View
      style={[
        layoutStyles.row,
        gapStyles[gap],
        alignStyles[align],
        fill && layoutStyles.fill,
        wrap && layoutStyles.wrap,
      ]}
    >
      {children}
    </View>
  );
}

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  /** A centered column with the screen's side margins, capped at a readable width. */
  contentColumn: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

const gapStyles = StyleSheet.create({
  none: {},
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
});

const alignStyles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
