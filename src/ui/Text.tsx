import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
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
  const { colors, manualTextScale } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        styles.base,
        { ...getFontStyle(variant, manualTextScale), color: colors[color] },
        align && styles[align],
        tabular && styles.tabular,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flexGrow: 1 },
});
