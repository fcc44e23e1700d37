import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useControlLabels } from './controlLabels';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { SPACING } from './tokens';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  body?: string;
}

/** A centered message in place of a screen's content. `children` are its buttons. */
export function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" headingLevel={2} align="center">
        {title}
      </Text>
      {body && (
        <Text color="muted" align="center">
          {body}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState() {
  const styles = useStyles();
  const { colors } = useTheme();
  const controlLabels = useControlLabels();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={controlLabels.loading} size="large" color={colors.accent} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  iconBackground: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: 36,
    backgroundColor: colors.well,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
