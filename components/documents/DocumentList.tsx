import { CATEGORY_NAMES, DOCUMENTS } from '@/constants/documents';
import { openDocument } from '@/hooks/navigation';
import { DOCUMENT_CATEGORIES, type DocumentInfo } from '@/src/domain/documents';
import { ListCard } from '@/src/ui/Card';
import { Column } from '@/src/ui/layout';
import { ListItem } from '@/src/ui/ListItem';
import { SectionHeader } from '@/src/ui/SectionHeader';

export function DocumentList({ documents }: { documents: DocumentInfo[] }) {
  return DOCUMENT_CATEGORIES.map((category) => {
    const categoryDocuments = documents.filter((document) => document.category === category);
    if (categoryDocuments.length === 0) return null;
    return (
      <Column key={category}>
        <SectionHeader title={CATEGORY_NAMES[category]} />
        <ListCard>
          {categoryDocuments.map(({ id, title, pageSizes }) => (
            <ListItem
              key={id}
              icon="file"
              title={title}
              subtitle={DOCUMENTS.pages(pageSizes.length)}
              onPress={() => openDocument({ id })}
            />
          ))}
        </ListCard>
      </Column>
    );
  });
}
