import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  accessibilityLabel: string;
  /** An icon, or a single character such as `±`. */
  icon: IconName | { character: string };
  outlined?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  accessibilityLabel,
  icon,
  outlined,
  disabled,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, outlined && styles.outlined, disabled && styles.disabled]}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} size={24} />
      ) : (
        <Text variant="heading" aria-hidden>
          {icon.character}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  disabled: { opacity: 0.35 },
}));
