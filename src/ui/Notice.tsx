import { View } from 'react-native';
import { useControlLabels } from './controlLabels';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** Announces `message` to screen readers when it appears. */
  announce?: boolean;
  action?: TextButtonProps;
  onDismiss?: () => void;
}

/** A boxed message. It is neutral in color, since green, amber and red are reserved for status. */
export function Notice({ message, icon = 'warning', announce, action, onDismiss }: NoticeProps) {
  const styles = useStyles();
  const controlLabels = useControlLabels();
  useAnnouncement(announce ? message : null);
  return (
    <View style={[styles.notice, onDismiss && styles.dismissible]}>
      <Icon name={icon} size={18} />
      <Text role={announce ? 'alert' : undefined} variant="captionStrong" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
      {onDismiss && (
        <IconButton accessibilityLabel={controlLabels.dismiss} icon="close" onPress={onDismiss} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.well,
  },
  dismissible: { paddingRight: 0 },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
