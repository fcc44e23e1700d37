import { CALCULATOR } from '@/constants/calculator';
import { TEMP_UNIT_OPTIONS } from '@/constants/options';
import { LABELS } from '@/constants/terms';
import type { FormController } from '@/hooks/form/formController';
import { useSetting } from '@/hooks/useSettings';
import { enterOat } from '@/src/domain/form/weatherEdits';
import { convertTyped } from '@/src/domain/temperature';
import { FieldError } from '@/src/ui/FieldError';
import { Segmented } from '@/src/ui/Segmented';
import { LockNote } from '../settings/SettingControl';
import { TemperatureInput } from './TemperatureInput';

export function OatField({ controller }: { controller: FormController }) {
  const { form, dataSet, editForm, errors } = controller;
  const { value: unit, setValue: setUnit, lockedBy } = useSetting('tempUnit');
  return (
    <>
      <TemperatureInput
        label={LABELS.oat}
        signLabel={CALCULATOR.flipSign}
        text={convertTyped(form.oat.text, form.oat.unit, unit)}
        invalid={errors.oat !== undefined}
        onChangeText={(text) => editForm((current) => enterOat(current, dataSet, { text, unit }))}
      >
        <Segmented
          compact
          label={LABELS.unit}
          options={TEMP_UNIT_OPTIONS}
          value={unit}
          onChange={setUnit}
          disabled={lockedBy !== null}
        />
      </TemperatureInput>
      <FieldError message={errors.oat} />
      <LockNote lockedBy={lockedBy} />
    </>
  );
}
