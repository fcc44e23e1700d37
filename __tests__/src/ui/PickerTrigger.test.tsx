import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
// The extension selects the Android and web file; the screen tests cover the iOS one.
import { PickerTrigger } from '@/src/ui/PickerTrigger.tsx';

function renderAndSelect(value: string) {
  const onChange = jest.fn();
  render(
    <PickerTrigger
      label="Letter"
      placeholder="Choose"
      options={[{ value: 'a', label: 'A' }]}
      value={null}
      onChange={onChange}
    >
      {null}
    </PickerTrigger>,
  );
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  return onChange;
}

test('reports a selected option', () => {
  expect(renderAndSelect('a')).toHaveBeenCalledWith('a');
});

test('ignores the placeholder', () => {
  expect(renderAndSelect('')).not.toHaveBeenCalled();
});
