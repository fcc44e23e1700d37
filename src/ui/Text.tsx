import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, useTheme } from './theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type ColorName, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
  /** Equal-width digits, so that a changing value does not shift the layout. */
  tabular?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function getFontStyle(variant: TextVariant, manualTextScale: number) {
  const { fontSize, lineHeight, weight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(manualTextScale, maxScale);
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  tabular,
  fill,
  style,
  ...props
}: TextProps) {
  const { manualTextScale } = useTheme();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        styles.base,
        manualTextScale === 1 ? fontStyles[variant] : getFontStyle(variant, manualTextScale),
        colorStyles[color],
        align && styles[align],
        tabular && styles.tabular,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

// Style sheets render faster than inline styles, and text is most of every screen.
const fontStyles = StyleSheet.create(
  Object.fromEntries(
    (Object.keys(TEXT_VARIANTS) as TextVariant[]).map((name) => [name, getFontStyle(name, 1)]),
  ),
);

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flexGrow: 1 },
});
