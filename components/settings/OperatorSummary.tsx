import { formatKnots } from '@/constants/format/quantities';
import { createDetails } from '@/constants/readback';
import { SETTINGS } from '@/constants/settings';
import { LABELS, VARIANT_NAMES } from '@/constants/terms';
import { useDataSet, useReference } from '@/hooks/useSettings';
import { DetailList } from '@/src/ui/DetailList';
import { Column } from '@/src/ui/layout';
import { SectionHeader } from '@/src/ui/SectionHeader';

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
