import type { PropsWithChildren } from 'react';
import { Children } from 'react';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useLayoutMetrics } from './useLayoutMetrics';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  disabled?: boolean;
}

const LABEL_COLORS = { primary: 'background', secondary: 'text', disabled: 'muted' } as const;

export function Button({ label, onPress, variant = 'secondary', disabled }: ButtonProps) {
  const styles = useStyles();
  const appearance = disabled ? 'disabled' : variant;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={[styles.button, styles[appearance]]}>
      <Text variant="subheading" color={LABEL_COLORS[appearance]} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Equal-width buttons in a row, or stacked where their labels would not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { isNarrow } = useLayoutMetrics();
  if (isNarrow) return <Column>{children}</Column>;
  return (
    <Row align="stretch">
      {Children.map(children, (button) => button && <Column fill>{button}</Column>)}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  disabled: { backgroundColor: colors.well },
}));
