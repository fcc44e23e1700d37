import { StyleSheet, Text } from 'react-native';
import { useTheme } from './theme';
import { DIGIT_WIDTH_EM, FONT_FAMILIES, type ColorName } from './tokens';

interface LargeNumberProps {
  value: string;
  fontSize: number;
  color?: ColorName;
}

/** The largest font size, up to `maxFontSize`, at which `characterCount` digits fit in `width`. */
export const fitFontSize = (characterCount: number, width: number, maxFontSize: number) =>
  Math.min(maxFontSize, Math.floor(width / (characterCount * DIGIT_WIDTH_EM)));

/** Ignores the system text scale: the caller sizes it to the available width. */
export function LargeNumber({ value, fontSize, color = 'text' }: LargeNumberProps) {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.number, { fontSize, lineHeight: fontSize * 1.2, color: colors[color] }]}
    >
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'], letterSpacing: -1 },
});
