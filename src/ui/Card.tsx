import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from './theme';
import { RADIUS, SPACING, type ColorName } from './tokens';

interface CardProps extends PropsWithChildren {
  background?: ColorName;
  border?: ColorName;
  /** A thick dashed border, for a warning that has no color of its own. */
  dashed?: boolean;
}

export function Card({ background = 'card', border = 'line', dashed, children }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        styles.padded,
        dashed && styles.dashed,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  padded: { paddingVertical: SPACING.md },
  dashed: { borderWidth: 3, borderStyle: 'dashed' },
  divider: { height: 1, backgroundColor: colors.line },
}));
