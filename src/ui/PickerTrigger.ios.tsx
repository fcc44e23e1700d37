import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useControlLabels } from './controlLabels';
import type { PickerTriggerProps } from './pickerTriggerProps';
import { Sheet } from './Sheet';
import { SubmitButtonRow } from './SubmitButtonRow';
import { useTheme } from './theme';
import { FONT_FAMILIES } from './tokens';
import { Touchable } from './Touchable';

/** The iOS picker is an inline wheel, so it opens in a sheet and commits on "Done". */
export function PickerTrigger<T extends string>({
  label,
  placeholder,
  options,
  value,
  onChange,
  style,
  children,
}: PickerTriggerProps<T>) {
  const { colors } = useTheme();
  const controlLabels = useControlLabels();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState<T | ''>('');

  function openSheet() {
    Keyboard.dismiss();
    setDraftValue(value ?? '');
    setIsOpen(true);
  }

  const closeSheet = () => setIsOpen(false);

  function commitDraft() {
    closeSheet();
    if (draftValue !== '') onChange(draftValue);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label ?? placeholder}
        onPress={openSheet}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={
            <SubmitButtonRow
              submitLabel={controlLabels.done}
              onSubmit={commitDraft}
              onCancel={closeSheet}
            />
          }
        >
          <Picker<T | ''>
            testID="picker-wheel"
            numberOfLines={2}
            selectedValue={draftValue}
            onValueChange={(selected) => setDraftValue(selected)}
            itemStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.semiBold, fontSize: 17 }}
          >
            <Picker.Item label={placeholder} value="" color={colors.muted} />
            {options.map((option) => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        </Sheet>
      )}
    </>
  );
}
