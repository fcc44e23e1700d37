import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers where `label` depends on visual context. */
  accessibilityLabel?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel,
  icon,
  disabled,
  onPress,
}: TextButtonProps) {
  const color = disabled ? 'muted' : 'accent';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="label" color={color} align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs + 2,
    maxWidth: '100%',
  },
});
