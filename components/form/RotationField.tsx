import { CALCULATOR } from '@/constants/calculator';
import { LABELS } from '@/constants/terms';
import type { FormController } from '@/hooks/form/formController';
import { useReference } from '@/hooks/useSettings';
import { FieldError } from '@/src/ui/FieldError';
import { TextField } from '@/src/ui/TextField';

/** Renders nothing if the operator has fixed the rotation speed. */
export function RotationField({ controller }: { controller: FormController }) {
  const { form, editForm, errors } = controller;
  const { aircraft } = useReference().operator;
  if (aircraft.rotationKt !== undefined) return null;
  return (
    <>
      <TextField
        label={LABELS.rotation}
        prefix={LABELS.rotation}
        suffix={CALCULATOR.knots}
        variant="heading"
        textAlign="right"
        inputMode="numeric"
        maxLength={6}
        value={form.choice.rotationText}
        invalid={errors.rotation !== undefined}
        onChangeText={(rotationText) =>
          editForm((current) => ({ ...current, choice: { ...current.choice, rotationText } }))
        }
      />
      <FieldError message={errors.rotation} />
    </>
  );
}
