import { StyleSheet, View } from 'react-native';
import { CLOCK, countdownLabel } from '@/constants/clock';
import { formatDuration } from '@/constants/format/times';
import { useSessionTime } from '@/hooks/clock/useNow';
import type { Session } from '@/src/domain/clock/session';
import { statusAt } from '@/src/domain/clock/status';
import { fitFontSize, LargeNumber } from '@/src/ui/LargeNumber';
import { Column, Row } from '@/src/ui/layout';
import { ProgressBar } from '@/src/ui/ProgressBar';
import { Text } from '@/src/ui/Text';
import type { ColorName } from '@/src/ui/tokens';
import { useLayoutMetrics } from '@/src/ui/useLayoutMetrics';
import { LIGHT_APPEARANCE } from './lightAppearance';

/** The only part of the Clock screen that re-renders every second. */
export function LiveTimers({ session }: { session: Session }) {
  const { light, limits, elapsed, countdown, progress } = statusAt(session, useSessionTime());
  const { contentWidth } = useLayoutMetrics();
  const { color } = LIGHT_APPEARANCE[light];
  const elapsedText = formatDuration(elapsed);
  const countdownText = formatDuration(Math.abs(countdown?.left ?? 0));
  const characterCount = Math.max(elapsedText.length, countdownText.length);
  const fontSize = fitFontSize(characterCount, contentWidth / 2, 48);

  if (!countdown || limits.kind !== 'time') {
    return (
      <Row>
        <Timer label={CLOCK.elapsed} value={elapsedText} fontSize={fontSize} />
      </Row>
    );
  }
  return (
    <Column>
      <Row align="end">
        <Timer label={CLOCK.elapsed} value={elapsedText} fontSize={fontSize} />
        <Timer
          label={countdownLabel(countdown, limits)}
          value={countdownText}
          fontSize={fontSize}
          color={color}
        />
      </Row>
      <ProgressBar
        label={CLOCK.progress}
        value={progress}
        marker={limits.lower < limits.upper ? limits.lower / limits.upper : null}
        color={color}
      />
    </Column>
  );
}

interface TimerProps {
  label: string;
  value: string;
  fontSize: number;
  color?: ColorName;
}

function Timer({ label, ...numberProps }: TimerProps) {
  return (
    <View accessible role="timer" aria-label={`${label} ${numberProps.value}`} style={styles.timer}>
      <Text color="muted" align="center">
        {label}
      </Text>
      <LargeNumber {...numberProps} />
    </View>
  );
}

const styles = StyleSheet.create({ timer: { flex: 1, alignItems: 'center' } });
