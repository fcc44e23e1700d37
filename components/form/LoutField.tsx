import { CALCULATOR } from '@/constants/calculator';
import { LABELS } from '@/constants/terms';
import type { FormController } from '@/hooks/form/formController';
import { FieldError } from '@/src/ui/FieldError';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { TemperatureInput } from './TemperatureInput';

export function LoutField({ controller }: { controller: FormController }) {
  const { form, editForm, errors } = controller;
  return (
    <>
      <SectionHeader minor title={CALCULATOR.loutCaption} />
      <TemperatureInput
        label={LABELS.lout}
        signLabel={CALCULATOR.flipLoutSign}
        suffix={CALCULATOR.celsius}
        text={form.loutText}
        invalid={errors.lout !== undefined}
        onChangeText={(loutText) => editForm((current) => ({ ...current, loutText }))}
      />
      <FieldError message={errors.lout} />
    </>
  );
}
