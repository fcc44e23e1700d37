import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from './Card';
import { Text } from './Text';
import { SPACING, type ColorName } from './tokens';

interface DetailRowProps extends PropsWithChildren {
  label: string;
  value?: string;
  valueColor?: ColorName;
}

/** A label with its value, or with a control as `children`. A long value wraps to its own line. */
export function DetailRow({ label, value, valueColor, children }: DetailRowProps) {
  return (
    <View accessible={!children} style={[styles.row, !children && styles.padded]}>
      <Text color="muted">{label}</Text>
      {value !== undefined && (
        <Text variant="bodyStrong" color={valueColor} align="right" fill>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}

interface DetailListProps extends PropsWithChildren {
  details: readonly { label: string; value: string }[];
}

/** `children` are further rows, after `details`. */
export function DetailList({ details, children }: DetailListProps) {
  return (
    <ListCard>
      {details.map(({ label, value }) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  padded: { paddingVertical: 10 },
});
