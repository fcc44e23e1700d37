import { View } from 'react-native';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { PickerTrigger } from './PickerTrigger';
import { Text } from './Text';

interface SelectProps<T extends string> extends ChoiceProps<T> {
  placeholder: string;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Select<T extends string>({ fill, ...props }: SelectProps<T>) {
  const styles = useFieldStyles();
  const selection = props.options.find((option) => option.value === props.value);
  return (
    <PickerTrigger {...props} style={fill && styles.fill}>
      <View style={[styles.box, styles.selectBox]}>
        <Text variant={selection ? 'bodyStrong' : 'body'} color={selection ? 'text' : 'muted'} fill>
          {selection?.label ?? props.placeholder}
        </Text>
        <Icon name="chevronDown" />
      </View>
    </PickerTrigger>
  );
}
