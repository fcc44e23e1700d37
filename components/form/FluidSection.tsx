import { CALCULATOR } from '@/constants/calculator';
import { TABLE_TYPE_OPTIONS } from '@/constants/options';
import { fluidTypeName, LABELS } from '@/constants/terms';
import type { FormController } from '@/hooks/form/formController';
import { DILUTIONS, FLUID_TYPES } from '@/src/domain/fluids';
import { chooseFluid, getFluidOptions } from '@/src/domain/form/fluidEdits';
import type { FluidChoice } from '@/src/domain/form/form';
import { FieldError } from '@/src/ui/FieldError';
import { Column } from '@/src/ui/layout';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Segmented } from '@/src/ui/Segmented';
import { Select } from '@/src/ui/Select';
import { SettingControl } from '../settings/SettingControl';
import { VariantField } from './VariantField';

interface FluidSectionProps {
  controller: FormController;
  onCompare: () => void;
}

export function FluidSection({ controller, onCompare }: FluidSectionProps) {
  const { form, dataSet, editForm, errors } = controller;
  const { fluidType, fluidId, dilution } = form.choice;
  const { products, isProductImplied, fluid, offeredDilutions } = getFluidOptions(
    dataSet,
    form.choice,
  );
  const offeredTypes = FLUID_TYPES.filter((type) =>
    dataSet.fluids.some((item) => item.type === type),
  );

  function changeChoice(change: Partial<FluidChoice>) {
    editForm((current) => chooseFluid(current, dataSet, change));
  }

  return (
    <Column>
      <SectionHeader
        title={LABELS.fluid}
        action={{ label: CALCULATOR.compare, onPress: onCompare }}
      />
      <Segmented
        label={LABELS.fluidType}
        options={offeredTypes.map((type, index) => ({
          value: type,
          label: index === 0 ? fluidTypeName(type) : type,
          accessibilityLabel: fluidTypeName(type),
        }))}
        value={fluidType}
        onChange={(value) => changeChoice({ fluidType: value })}
      />
      {fluidType === null && errors.fluid && <FieldError message={CALCULATOR.chooseType} />}
      {fluidType !== null && !isProductImplied && (
        <>
          <Select
            label={LABELS.product}
            placeholder={CALCULATOR.chooseProduct}
            options={products.map(({ id, name }) => ({ value: id, label: name }))}
            value={fluidId}
            onChange={(value) => changeChoice({ fluidId: value })}
          />
          <FieldError message={errors.fluid} />
        </>
      )}
      {offeredDilutions.length > 0 && (
        <>
          <Segmented
            label={LABELS.dilution}
            options={DILUTIONS.map((value) => ({
              value,
              label: value,
              disabled: !offeredDilutions.includes(value),
            }))}
            value={dilution}
            onChange={(value) => changeChoice({ dilution: value })}
          />
          <FieldError message={errors.dilution} />
        </>
      )}
      {fluid && (
        <VariantField
          fluid={fluid}
          choice={form.choice}
          error={errors.variant}
          onChange={changeChoice}
        />
      )}
      <SettingControl
        settingKey="tableType"
        label={LABELS.tableType}
        options={TABLE_TYPE_OPTIONS}
      />
    </Column>
  );
}
