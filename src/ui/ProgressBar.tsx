import { View } from 'react-native';
import { createThemedStyles, useTheme } from './theme';
import type { ColorName } from './tokens';

const TRACK_HEIGHT = 16;
const MARKER_WIDTH = 7;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, as is `marker`. */
  value: number;
  marker: number | null;
  color: ColorName;
}

export function ProgressBar({ label, value, marker, color }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(value * 100)}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${value * 100}%`, backgroundColor: colors[color] }]} />
      </View>
      {marker !== null && <View style={[styles.marker, { left: `${marker * 100}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: 5 },
  track: { overflow: 'hidden', borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.line },
  fill: { height: TRACK_HEIGHT },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
