import { useState } from 'react';
import { View } from 'react-native';
import { SEARCH, VIEWER } from '@/constants/documents';
import { useSearchIndex } from '@/hooks/documents/useSearchIndex';
import { hitOn, searchPages, type SearchHit } from '@/src/domain/search';
import { Card } from '@/src/ui/Card';
import { layoutStyles } from '@/src/ui/layout';
import { List } from '@/src/ui/List';
import { Text } from '@/src/ui/Text';
import { TextField } from '@/src/ui/TextField';
import { createThemedStyles } from '@/src/ui/theme';
import { SPACING } from '@/src/ui/tokens';
import { Touchable } from '@/src/ui/Touchable';

interface SearchPanelProps {
  documentId: string;
  initialQuery: string;
  onSelectHit: (page: number, query: string) => void;
}

const INDEX_MESSAGES = { loading: SEARCH.prompt, failed: SEARCH.failed, 'no-text': SEARCH.noText };

function formatHitCount(query: string, hitCount: number): string {
  if (query.trim() === '') return SEARCH.prompt;
  return hitCount === 0 ? SEARCH.none : SEARCH.found(hitCount);
}

/** Covers the page instead of replacing it, so that the PDF view keeps its position and zoom. */
export function SearchPanel({ documentId, initialQuery, onSelectHit }: SearchPanelProps) {
  const styles = useStyles();
  const { status, pages } = useSearchIndex(documentId);
  const [query, setQuery] = useState(initialQuery);
  const hitPages = searchPages(pages, query);
  return (
    <View style={styles.panel}>
      <View style={[layoutStyles.contentColumn, styles.header]}>
        {status !== 'no-text' && (
          <TextField
            autoFocus
            label={SEARCH.field}
            placeholder={SEARCH.field}
            autoCapitalize="none"
            enterKeyHint="search"
            maxLength={100}
            value={query}
            onChangeText={setQuery}
          />
        )}
        <Text role="status" variant="caption" color="muted">
          {status === 'ready' ? formatHitCount(query, hitPages.length) : INDEX_MESSAGES[status]}
        </Text>
      </View>
      {/* The key restarts the list, so that a keystroke renders only the first few hits. */}
      <List
        key={query}
        data={hitPages}
        initialNumToRender={4}
        keyExtractor={String}
        renderItem={({ item: page }) => (
          <HitRow hit={hitOn(pages, page, query)} onPress={() => onSelectHit(page, query)} />
        )}
      />
    </View>
  );
}

function HitRow({ hit, onPress }: { hit: SearchHit; onPress: () => void }) {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Text variant="bodyStrong">{VIEWER.page(hit.page)}</Text>
        <Text variant="caption" color="muted">
          {hit.before}
          <Text variant="captionStrong" color="accent">
            {hit.match}
          </Text>
          {hit.after}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
}));
