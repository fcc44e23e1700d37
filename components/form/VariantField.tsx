import { CALCULATOR } from '@/constants/calculator';
import { LABELS, VARIANT_NAMES } from '@/constants/terms';
import { useReference } from '@/hooks/useSettings';
import { variantFor, variantsOf, type Fluid } from '@/src/domain/dataSet';
import { isSurface } from '@/src/domain/fluids';
import { variantChoice } from '@/src/domain/form/fluidEdits';
import type { FluidChoice } from '@/src/domain/form/form';
import { FieldError } from '@/src/ui/FieldError';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Segmented } from '@/src/ui/Segmented';

interface VariantFieldProps {
  fluid: Fluid;
  choice: FluidChoice;
  error: string | undefined;
  onChange: (change: Partial<FluidChoice>) => void;
}

/** Asks for the wing surface or speed class, unless the fluid has none or the operator fixed it. */
export function VariantField({ fluid, choice, error, onChange }: VariantFieldProps) {
  const { aircraft } = useReference().operator;
  const variants = variantsOf(fluid);
  if (variants.length === 0) return null;

  const asksSurface = variants.some(isSurface);
  const isFixedByOperator = (asksSurface ? aircraft.surface : aircraft.speedClass) !== undefined;
  if (isFixedByOperator) return <FieldError message={error && CALCULATOR.noTableForFleet} />;

  const label = asksSurface ? LABELS.surface : CALCULATOR.speedClassCaption;
  return (
    <>
      <SectionHeader minor title={label} />
      <Segmented
        label={label}
        options={variants.map((value) => ({ value, label: VARIANT_NAMES[value] }))}
        value={variantFor(fluid, choice)}
        onChange={(variant) => onChange(variantChoice(variant))}
      />
      <FieldError message={error} />
    </>
  );
}
