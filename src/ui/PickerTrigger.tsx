import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import type { PickerTriggerProps } from './pickerTriggerProps';
import { RADIUS } from './tokens';

/**
 * Android and web: the platform's picker lies under `children` and receives their touches. It is
 * covered rather than transparent because TalkBack skips a view with opacity 0.
 */
export function PickerTrigger<T extends string>({
  label,
  placeholder,
  options,
  value,
  onChange,
  style,
  children,
}: PickerTriggerProps<T>) {
  return (
    <View style={style}>
      <Picker<T | ''>
        accessibilityLabel={label}
        prompt={label}
        {...Platform.select({ android: { numberOfLines: 2 } })}
        selectedValue={value ?? ''}
        onValueChange={(selected) => selected !== '' && onChange(selected)}
        style={styles.picker}
      >
        <Picker.Item label={placeholder} value="" enabled={false} />
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
      <View aria-hidden style={styles.cover}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 0,
    borderRadius: RADIUS.card,
  },
  cover: { flexGrow: 1, pointerEvents: 'none' },
});
