import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ChoiceProps } from './option';

export interface PickerTriggerProps<T extends string> extends ChoiceProps<T> {
  /** The first picker item, selected while `value` is null. */
  placeholder: string;
  /** The visible control. It must be opaque. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}
