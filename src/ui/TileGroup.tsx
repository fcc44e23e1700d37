import { StyleSheet, View } from 'react-native';
import type { ChoiceProps, Option } from './option';
import { PickerTrigger } from './PickerTrigger';
import { RadioButton, useRadioStyles } from './RadioButton';
import { Text } from './Text';
import { SPACING } from './tokens';
import { useLayoutMetrics } from './useLayoutMetrics';

interface TileGroupProps<T extends string> extends ChoiceProps<T> {
  /** Less common options, listed in a picker behind the last tile. */
  overflow: { label: string; placeholder: string; options: readonly Option<T>[] };
}

export function TileGroup<T extends string>({
  label,
  options,
  overflow,
  value,
  onChange,
}: TileGroupProps<T>) {
  const radioStyles = useRadioStyles();
  const { isNarrow } = useLayoutMetrics();
  const tileStyle = isNarrow ? styles.halfWidthTile : styles.thirdWidthTile;
  const overflowSelection = overflow.options.find((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <RadioButton
          key={option.value}
          option={option}
          groupLabel={label}
          checked={option.value === value}
          onSelect={onChange}
          style={tileStyle}
        />
      ))}
      <PickerTrigger
        {...overflow}
        value={overflowSelection?.value ?? null}
        onChange={onChange}
        style={tileStyle}
      >
        <View
          style={[radioStyles.radio, styles.overflowTile, overflowSelection && radioStyles.checked]}
        >
          <Text variant="label" color={overflowSelection ? 'background' : 'text'} align="center">
            {overflowSelection?.label ?? overflow.placeholder}
          </Text>
        </View>
      </PickerTrigger>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thirdWidthTile: { flexGrow: 1, width: '30%', maxWidth: '33%', minHeight: 52 },
  halfWidthTile: { flexGrow: 1, width: '45%', minHeight: 52 },
  overflowTile: { flexGrow: 1 },
});
