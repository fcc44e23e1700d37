import { formatTime } from '@/constants/format/quantities';
import { NOT_CHECKED_AGAINST_VISIBILITY } from '@/constants/readback';
import { RESULT } from '@/constants/result';
import { useCalculatorForm } from '@/hooks/form/useCalculatorForm';
import { goBack } from '@/hooks/navigation';
import type { Calculation } from '@/src/domain/calculation';
import { ifSnowGetsHeavier } from '@/src/domain/form/calculate';
import { editSky } from '@/src/domain/form/weatherEdits';
import { snowFalls } from '@/src/domain/sky';
import { ListCard } from '@/src/ui/Card';
import { DetailRow } from '@/src/ui/DetailList';
import { TextButton } from '@/src/ui/TextButton';

/** In snow: whether the intensity was checked, and the time at the next heavier intensity. */
export function SnowOutlook({ calculation }: { calculation: Calculation }) {
  const { dataSet, editForm } = useCalculatorForm();
  if (!snowFalls(calculation.weather)) return null;
  const heavier = ifSnowGetsHeavier(dataSet, calculation);

  function openVisibilityCheck() {
    goBack('/');
    editForm((form) => editSky(form, { byVisibility: true }));
  }

  return (
    <ListCard>
      {!calculation.weather.visibilityCheck && (
        <DetailRow label={NOT_CHECKED_AGAINST_VISIBILITY}>
          {dataSet.snowVisibility && (
            <TextButton
              label={RESULT.check}
              accessibilityLabel={RESULT.checkLabel}
              onPress={openVisibilityCheck}
            />
          )}
        </DetailRow>
      )}
      {heavier && (
        <DetailRow
          label={RESULT.ifHeavier(heavier.intensity)}
          value={heavier.outcome.kind === 'time' ? formatTime(heavier.outcome) : RESULT.noGuidance}
        />
      )}
    </ListCard>
  );
}
