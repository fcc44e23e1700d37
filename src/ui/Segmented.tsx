import { View } from 'react-native';
import type { ChoiceProps } from './option';
import { RadioButton } from './RadioButton';
import { createThemedStyles, useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useLayoutMetrics } from './useLayoutMetrics';

/** Below this width per segment (in dp at text scale 1), a one-word label can break mid-word. */
const MIN_EQUAL_SEGMENT_WIDTH = 84;

interface SegmentedProps<T extends string> extends ChoiceProps<T> {
  disabled?: boolean;
  /** Sizes the control to its labels instead of its parent. */
  compact?: boolean;
}

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  compact,
}: SegmentedProps<T>) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { contentWidth } = useLayoutMetrics();
  const fitsEqualWidths = contentWidth / textScale / options.length >= MIN_EQUAL_SEGMENT_WIDTH;
  const fullWidthStyle = fitsEqualWidths ? styles.equalWidth : styles.labelWidth;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <RadioButton
          key={option.value}
          option={disabled ? { ...option, disabled } : option}
          groupLabel={label}
          checked={option.value === value}
          onSelect={onChange}
          style={compact ? styles.compact : fullWidthStyle}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, maxWidth: '100%' },
  compact: { paddingHorizontal: SPACING.md },
}));
