import { CALCULATOR } from '@/constants/calculator';
import { MIX_INTENSITY_OPTIONS, SNOW_INTENSITY_OPTIONS } from '@/constants/options';
import type { FormController } from '@/hooks/form/formController';
import { heaviest } from '@/src/domain/conditions';
import { editSky } from '@/src/domain/form/weatherEdits';
import { getMinimumIntensity, snowFalls } from '@/src/domain/sky';
import { FieldError } from '@/src/ui/FieldError';
import { Hint } from '@/src/ui/Hint';
import { ScrollTarget } from '@/src/ui/ScrollArea';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Segmented } from '@/src/ui/Segmented';

export function IntensityField({ controller }: { controller: FormController }) {
  const { form, dataSet, editForm, errors } = controller;
  const { sky } = form;
  const isSnowOnly = sky.precipitation === 'snow' || sky.precipitation === 'snow_freezing_fog';
  const label = isSnowOnly ? CALCULATOR.snowIntensity : CALCULATOR.heaviestIntensity;

  const reportedMinimum = getMinimumIntensity(sky);
  const options = (isSnowOnly ? SNOW_INTENSITY_OPTIONS : MIX_INTENSITY_OPTIONS).map((option) => ({
    ...option,
    disabled: heaviest([option.value, reportedMinimum]) !== option.value,
  }));

  const canUseVisibility = snowFalls(sky) && !sky.byVisibility && dataSet.snowVisibility !== null;
  const visibilityAction = {
    label: CALCULATOR.useVisibility,
    onPress: () => editForm((current) => editSky(current, { byVisibility: true })),
  };

  return (
    <ScrollTarget>
      <SectionHeader minor title={label} action={canUseVisibility ? visibilityAction : null} />
      <Segmented
        label={label}
        options={options}
        value={sky.intensity}
        onChange={(intensity) => editForm((current) => editSky(current, { intensity }))}
      />
      {options.some(({ disabled }) => disabled) && <Hint message={CALCULATOR.reportedIntensity} />}
      <FieldError message={errors.intensity} />
    </ScrollTarget>
  );
}
