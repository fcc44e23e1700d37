import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { SPACING } from './tokens';

interface SectionHeaderProps {
  title: string;
  /** A field caption rather than a heading. */
  minor?: boolean;
  action?: TextButtonProps | null;
}

export function SectionHeader({ title, minor, action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, action ? styles.withAction : styles.withoutAction]}>
      {minor ? (
        <Text variant="caption" color="muted" fill>
          {title}
        </Text>
      ) : (
        <Text variant="subheading" headingLevel={2} fill>
          {title}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  // The action's touch target already provides the vertical spacing.
  withAction: { marginBottom: -SPACING.sm },
  withoutAction: { paddingTop: SPACING.xs },
});
