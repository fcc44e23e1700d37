import { useLocalSearchParams } from 'expo-router';
import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { StackScreen } from '@/components/shell/AppScreen';
import { DOCUMENTS, VIEWER } from '@/constants/documents';
import { openTab } from '@/hooks/navigation';
import { useReference } from '@/hooks/useSettings';
import { resolveDocumentLink, type DocumentLink } from '@/src/domain/documentLink';
import { Button } from '@/src/ui/Button';
import { EmptyState } from '@/src/ui/EmptyState';

export default function DocumentScreen() {
  const { id, version, table, row, column } = useLocalSearchParams<DocumentLink>();
  const link = { id, version, table, row, column };
  const target = resolveDocumentLink(useReference(), link);
  // The key resets the viewer's page and zoom if a new link reuses this screen.
  if (target) return <DocumentViewer key={Object.values(link).join()} target={target} />;
  return (
    <StackScreen title={VIEWER.title} parentHref="/documents">
      <EmptyState icon="book" title={VIEWER.badLinkTitle} body={VIEWER.badLink}>
        <Button
          label={DOCUMENTS.toDocuments}
          variant="primary"
          onPress={() => openTab('/documents')}
        />
      </EmptyState>
    </StackScreen>
  );
}
