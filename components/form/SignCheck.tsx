import { SIGN_CHECK } from '@/constants/result';
import type { FormController } from '@/hooks/form/formController';
import { useSettings } from '@/hooks/useSettings';
import { enterOat } from '@/src/domain/form/weatherEdits';
import { flipSign, typedTemperature, type Tenths } from '@/src/domain/temperature';
import { Button, ButtonRow } from '@/src/ui/Button';
import { EmptyState } from '@/src/ui/EmptyState';

interface SignCheckProps extends Pick<FormController, 'dataSet' | 'editForm'> {
  oat: Tenths;
}

/** Asks the crew to confirm a positive `oat` that is implausible for the chosen weather. */
export function SignCheck({ oat, dataSet, editForm }: SignCheckProps) {
  const { tempUnit: unit } = useSettings();
  const negatedOat = { text: flipSign(typedTemperature(oat, unit)), unit };
  return (
    <EmptyState icon="warning" title={SIGN_CHECK.title(oat, unit)} body={SIGN_CHECK.body}>
      <ButtonRow>
        <Button
          label={SIGN_CHECK.confirm(oat, unit)}
          onPress={() => editForm((form) => ({ ...form, confirmedOat: oat }))}
        />
        <Button
          label={SIGN_CHECK.correct(oat, unit)}
          variant="primary"
          onPress={() => editForm((form) => enterOat(form, dataSet, negatedOat))}
        />
      </ButtonRow>
    </EmptyState>
  );
}
