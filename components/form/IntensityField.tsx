import { CALCULATOR } from '@/constants/calculator';
import { PELLET_INTENSITY_OPTIONS, SNOW_INTENSITY_OPTIONS } from '@/constants/options';
import type { FormController } from '@/hooks/form/formController';
import { editSky } from '@/src/domain/form/weatherEdits';
import { snowFalls } from '@/src/domain/sky';
import { FieldError } from '@/src/ui/FieldError';
import { ScrollTarget } from '@/src/ui/ScrollArea';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Segmented } from '@/src/ui/Segmented';

export function IntensityField({ controller }: { controller: FormController }) {
  const { form, dataSet, editForm, errors } = controller;
  const { sky } = form;
  const isPellets = sky.precipitation === 'pellets';
  const label = isPellets ? CALCULATOR.pelletIntensity : CALCULATOR.snowIntensity;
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
        options={isPellets ? PELLET_INTENSITY_OPTIONS : SNOW_INTENSITY_OPTIONS}
        value={sky.intensity}
        onChange={(intensity) => editForm((current) => editSky(current, { intensity }))}
      />
      <FieldError message={errors.intensity} />
    </ScrollTarget>
  );
}
