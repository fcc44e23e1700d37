import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useLayoutMetrics } from './useLayoutMetrics';

interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron. It moves below the title where the row is narrow. */
  value?: string;
  /** Set on an item that shows or hides other content. */
  expanded?: boolean;
  onPress?: () => void;
}

export function ListItem({ title, subtitle, icon, value, expanded, onPress }: ListItemProps) {
  const { isNarrow } = useLayoutMetrics();
  const valueText = value && (
    <Text variant="subheading" tabular>
      {value}
    </Text>
  );
  const toggleIcon = expanded ? 'chevronUp' : 'chevronDown';
  const content = (
    <>
      {icon && <Icon name={icon} color="accent" />}
      <Column gap="none" fill>
        <Text variant="bodyStrong">{title}</Text>
        {isNarrow && valueText}
        {subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {!isNarrow && valueText}
      {onPress && !value && (
        <Icon name={expanded === undefined ? 'chevronRight' : toggleIcon} color="muted" />
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-expanded={expanded} onPress={onPress} style={styles.item}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.item}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
