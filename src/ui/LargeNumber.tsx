import { StyleSheet, Text } from 'react-native';
import { useTheme } from './theme';
import { FONT_FAMILIES, type ColorName } from './tokens';

/** The advance width of a tabular digit of Inter Bold, in em. */
const DIGIT_WIDTH = 0.65;

interface LargeNumberProps {
  value: string;
  fontSize: number;
  color?: ColorName;
}

/** The largest font size, up to `maxFontSize`, at which `characterCount` digits fit in `width`. */
export const fitFontSize = (characterCount: number, width: number, maxFontSize: number) =>
  Math.min(maxFontSize, Math.floor(width / (characterCount * DIGIT_WIDTH)));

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
