import { StyleSheet } from 'react-native';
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
  onPress: () => void;
}

/** Names the table, row and column, whose printed headings may be scrolled out of view. */
export function SourceCaption({ source, page, onPress }: SourceCaptionProps) {
  return (
    <Touchable onPress={onPress} style={[layoutStyles.contentColumn, styles.caption]}>
      <Text variant="compactStrong" color="accent">
        {`${sourceName(source)} · ${VIEWER.page(page)}`}
      </Text>
      {source.cell && <Text variant="compact">{VIEWER.row(source.cell)}</Text>}
      {source.cell && <Text variant="compact">{VIEWER.column(source.cell)}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: SPACING.sm, justifyContent: 'center' },
});
