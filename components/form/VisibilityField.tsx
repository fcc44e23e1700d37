import { useState } from 'react';
import { CALCULATOR } from '@/constants/calculator';
import { formatVisibility } from '@/constants/format/quantities';
import { DAYLIGHT_OPTIONS, VISIBILITY_STEPS, VISIBILITY_UNIT_OPTIONS } from '@/constants/options';
import { describeSky, describeVisibility } from '@/constants/readback';
import type { FormController } from '@/hooks/form/formController';
import { readWeather } from '@/src/domain/form/calculate';
import { editSky } from '@/src/domain/form/weatherEdits';
import type { Sky } from '@/src/domain/sky';
import type { Visibility, VisibilityUnit } from '@/src/domain/visibility';
import { FieldError } from '@/src/ui/FieldError';
import { Hint } from '@/src/ui/Hint';
import { Row } from '@/src/ui/layout';
import { ScrollTarget } from '@/src/ui/ScrollArea';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Segmented } from '@/src/ui/Segmented';
import { Select } from '@/src/ui/Select';

/** The reportable distances, plus `current` if a report gave a value between them. */
function getDistanceOptions(unit: VisibilityUnit, current: Visibility | null) {
  const distances = new Set(VISIBILITY_STEPS[unit]);
  if (current) distances.add(current.distance);
  return [...distances]
    .sort((first, second) => first - second)
    .map((distance) => ({ value: String(distance), label: formatVisibility({ distance, unit }) }));
}

export function VisibilityField({ controller }: { controller: FormController }) {
  const { form, dataSet, editForm, errors } = controller;
  const { visibility, daylight } = form.sky;
  const [selectedUnit, setSelectedUnit] = useState<VisibilityUnit>('SM');
  const unit = visibility?.unit ?? selectedUnit;
  const weather = readWeather(dataSet, form).value;

  const changeSky = (change: Partial<Sky>) => editForm((current) => editSky(current, change));

  function changeUnit(nextUnit: VisibilityUnit) {
    setSelectedUnit(nextUnit);
    if (nextUnit !== unit) changeSky({ visibility: null });
  }

  return (
    <ScrollTarget>
      <SectionHeader
        minor
        title={CALCULATOR.prevailingVisibility}
        action={{ label: CALCULATOR.pickByHand, onPress: () => changeSky({ byVisibility: false }) }}
      />
      <Row wrap>
        <Select
          fill
          label={CALCULATOR.prevailingVisibility}
          placeholder={CALCULATOR.chooseVisibility}
          options={getDistanceOptions(unit, visibility)}
          value={visibility && String(visibility.distance)}
          onChange={(distance) => changeSky({ visibility: { distance: Number(distance), unit } })}
        />
        <Segmented
          compact
          label={CALCULATOR.visibilityUnit}
          options={VISIBILITY_UNIT_OPTIONS}
          value={unit}
          onChange={changeUnit}
        />
      </Row>
      <FieldError message={errors.visibility} />
      <Segmented
        label={CALCULATOR.daylight}
        options={DAYLIGHT_OPTIONS}
        value={daylight}
        onChange={(value) => changeSky({ daylight: value })}
      />
      <FieldError message={errors.daylight} />
      {weather?.visibilityCheck && (
        <ScrollTarget>
          <Hint
            emphasized
            message={`${describeVisibility(weather.visibilityCheck, weather.intensity)}: ${describeSky(weather).toLowerCase()}`}
          />
        </ScrollTarget>
      )}
    </ScrollTarget>
  );
}
