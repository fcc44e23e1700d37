import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { layoutStyles } from './layout';
import { SPACING } from './tokens';

/** A virtualized list in the screen's content column. Small batches keep each frame short. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.lg },
});
