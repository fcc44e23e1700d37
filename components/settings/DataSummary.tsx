import { formatDate } from '@/constants/format/times';
import { SETTINGS } from '@/constants/settings';
import { useSeason } from '@/hooks/useSeason';
import { useReference } from '@/hooks/useSettings';
import { DetailList } from '@/src/ui/DetailList';
import { Column } from '@/src/ui/layout';
import { SectionHeader } from '@/src/ui/SectionHeader';

export function DataSummary() {
  const { version } = useReference();
  const { edition, hasEnded } = useSeason();
  return (
    <Column>
      <SectionHeader title={SETTINGS.data} />
      <DetailList
        details={[
          { label: SETTINGS.season, value: edition.season },
          {
            label: hasEnded ? SETTINGS.ended : SETTINGS.validUntil,
            value: formatDate(edition.validUntil),
          },
          { label: SETTINGS.dataVersion, value: version },
        ]}
      />
    </Column>
  );
}
