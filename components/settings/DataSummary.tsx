import { formatKnots } from '@/constants/format/quantities';
import { formatDate } from '@/constants/format/times';
import { SETTINGS } from '@/constants/settings';
import { LABELS, VARIANT_NAMES } from '@/constants/terms';
import { useSeason } from '@/hooks/useSeason';
import { useDataSet, useReference } from '@/hooks/useSettings';
import { createDetails } from '@/constants/readback';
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

/** Renders nothing in a build without operator details. */
export function OperatorSummary() {
  const { name, limitsFluids, aircraft } = useReference().operator;
  const { fluids } = useDataSet();
  const details = createDetails({
    [SETTINGS.operatorName]: name,
    [SETTINGS.fluidList]: limitsFluids ? SETTINGS.fluidCount(fluids.length) : null,
    [LABELS.surface]: aircraft.surface && VARIANT_NAMES[aircraft.surface],
    [LABELS.speedClass]: aircraft.speedClass && VARIANT_NAMES[aircraft.speedClass],
    [LABELS.rotation]: aircraft.rotationKt === undefined ? null : formatKnots(aircraft.rotationKt),
  });
  if (details.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={SETTINGS.operator} />
      <DetailList details={details} />
    </Column>
  );
}
