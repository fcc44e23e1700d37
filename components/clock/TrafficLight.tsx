import { View } from 'react-native';
import { LIGHT_NAMES } from '@/constants/clock';
import type { Light } from '@/src/domain/clock/status';
import { Icon } from '@/src/ui/Icon';
import { createThemedStyles, useTheme } from '@/src/ui/theme';
import { SPACING } from '@/src/ui/tokens';
import { LIGHT_APPEARANCE } from './lightAppearance';

const LAMP_SIZE = 38;
const LAMP_POSITIONS: Light[][] = [['red'], ['amber', 'grey'], ['green']];

export function TrafficLight({ light }: { light: Light }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={LIGHT_NAMES[light]} style={styles.housing}>
      {LAMP_POSITIONS.map((lights, index) =>
        lights.includes(light) ? (
          <Lamp key={index} light={light} />
        ) : (
          <View key={index} style={styles.lamp} />
        ),
      )}
    </View>
  );
}

export function Lamp({ light }: { light: Light }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, icon } = LIGHT_APPEARANCE[light];
  return (
    <View style={[styles.lamp, { backgroundColor: colors[color] }]}>
      <Icon name={icon} color="background" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  housing: {
    gap: SPACING.xs,
    padding: 6,
    borderRadius: LAMP_SIZE,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  lamp: {
    width: LAMP_SIZE,
    height: LAMP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LAMP_SIZE / 2,
    backgroundColor: colors.line,
  },
}));
