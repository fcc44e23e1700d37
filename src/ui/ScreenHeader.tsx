import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControlLabels } from './controlLabels';
import { IconButton } from './IconButton';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { SPACING } from './tokens';

export interface ScreenHeaderProps {
  title: string;
  /** A smaller font, for a title that comes from content and may be long. */
  compactTitle?: boolean;
  headerRight?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, compactTitle, headerRight, onBack }: ScreenHeaderProps) {
  const controlLabels = useControlLabels();
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      {onBack && (
        <View style={styles.backButton}>
          <IconButton accessibilityLabel={controlLabels.back} icon="chevronLeft" onPress={onBack} />
        </View>
      )}
      <Text variant={compactTitle ? 'subheading' : 'title'} headingLevel={1} numberOfLines={2} fill>
        {title}
      </Text>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingTop: SPACING.xs,
  },
  backButton: { marginLeft: -SPACING.lg, marginRight: -SPACING.md },
});
