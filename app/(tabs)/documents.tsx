import { DocumentList } from '@/components/documents/DocumentList';
import { TabScreen } from '@/components/shell/AppScreen';
import { EditionLabel } from '@/components/shell/EditionLabel';
import { MarkList } from '@/components/shell/MarkList';
import { DOCUMENTS } from '@/constants/documents';
import { marksFor } from '@/constants/readback';
import { useSeason } from '@/hooks/useSeason';
import { useReference } from '@/hooks/useSettings';

export default function DocumentsScreen() {
  const { documents } = useReference();
  const { edition, hasEnded } = useSeason();
  return (
    <TabScreen title={DOCUMENTS.title} headerRight={<EditionLabel />}>
      <MarkList marks={marksFor({ ...edition, seasonEnded: hasEnded })} />
      <DocumentList
        documents={documents.filter(({ authorityId }) => authorityId === edition.authorityId)}
      />
    </TabScreen>
  );
}
