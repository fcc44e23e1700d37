import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import type { Option } from './option';
import { getSpaceKeyProps } from './spaceKey';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface RadioButtonProps<T extends string> {
  option: Option<T>;
  /** Phone screen readers do not announce the enclosing group's name. */
  groupLabel: string;
  checked: boolean;
  onSelect: (value: T) => void;
  style: StyleProp<ViewStyle>;
}

export function RadioButton<T extends string>({
  option,
  groupLabel,
  checked,
  onSelect,
  style,
}: RadioButtonProps<T>) {
  const styles = useRadioStyles();
  function selectOption() {
    // The iOS number pad has no return key, and would cover the next question.
    Keyboard.dismiss();
    onSelect(option.value);
  }
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      aria-label={option.accessibilityLabel}
      accessibilityHint={groupLabel}
      disabled={option.disabled}
      onPress={selectOption}
      {...(!option.disabled && getSpaceKeyProps(selectOption))}
      style={[styles.radio, style, checked ? styles.checked : option.disabled && styles.disabled]}
    >
      <Text variant="label" color={checked ? 'background' : 'text'} align="center">
        {option.label}
      </Text>
    </Touchable>
  );
}

export const useRadioStyles = createThemedStyles((colors) => ({
  radio: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
  checked: { backgroundColor: colors.text },
  disabled: { opacity: 0.35 },
}));
