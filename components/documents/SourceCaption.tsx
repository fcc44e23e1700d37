import { StyleSheet, View } from 'react-native';
import { sourceName } from '@/constants/answers';
import { VIEWER } from '@/constants/documents';
import type { Source } from '@/src/domain/answer';
import { layoutStyles } from '@/src/ui/layout';
import { Text } from '@/src/ui/Text';
import { SPACING } from '@/src/ui/tokens';
import { Touchable } from '@/src/ui/Touchable';

interface SourceCaptionProps {
  source: Source;
  page: number;
  isOnPage: boolean;
  onPress: () => void;
}

/** Names the table, row and column, whose printed headings may be scrolled out of view. */
export function SourceCaption({ source, page, isOnPage, onPress }: SourceCaptionProps) {
  const title = `${sourceName(source)} · ${VIEWER.page(page)}`;
  return (
    <Touchable onPress={onPress} style={[layoutStyles.contentColumn, styles.caption]}>
      <Text variant="compactStrong" color="accent" numberOfLines={1}>
        {isOnPage ? title : `${VIEWER.returnTo} ${title}`}
      </Text>
      {/* Hidden on other pages, but still laid out, so that the PDF view keeps its size. */}
      {source.cell && (
        <View aria-hidden={!isOnPage} style={!isOnPage && styles.hidden}>
          <Text variant="compact">{VIEWER.row(source.cell)}</Text>
          <Text variant="compact">{VIEWER.column(source.cell)}</Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: SPACING.sm, justifyContent: 'center' },
  hidden: { opacity: 0 },
});
