import { StyleSheet, View } from 'react-native';
import { ALERTS } from '@/constants/alerts';
import { CLOCK, stateName, stripCaption } from '@/constants/clock';
import { formatDuration } from '@/constants/format/times';
import { useAlertDelivery } from '@/hooks/clock/useAlerts';
import { useSessionTime } from '@/hooks/clock/useNow';
import { useLight, useRunningSession } from '@/hooks/clock/useRunningSession';
import { openTab } from '@/hooks/navigation';
import { limitsOf, type Session } from '@/src/domain/clock/session';
import { statusAt } from '@/src/domain/clock/status';
import { Icon } from '@/src/ui/Icon';
import { layoutStyles } from '@/src/ui/layout';
import { Text } from '@/src/ui/Text';
import { useTheme } from '@/src/ui/theme';
import { SPACING, type ColorName } from '@/src/ui/tokens';
import { Touchable } from '@/src/ui/Touchable';
import { LIGHT_APPEARANCE } from './lightAppearance';

/** The running clock's state, for every screen except Clock. Renders nothing without a session. */
export function ClockStrip() {
  const session = useRunningSession();
  return session && <RunningStrip session={session} />;
}

function RunningStrip({ session }: { session: Session }) {
  const { colors } = useTheme();
  const { areAlertsOff } = useAlertDelivery();
  const light = useLight(session);
  const { color, tint, icon } = LIGHT_APPEARANCE[light];
  // A solid fill makes any change from green noticeable in peripheral vision.
  const background = light === 'green' ? tint : color;
  const foreground = light === 'green' ? color : 'background';
  const name = stateName({ light, limits: limitsOf(session) });

  return (
    <View role="region" aria-label={CLOCK.title} style={{ backgroundColor: colors[background] }}>
      <Touchable
        aria-label={CLOCK.open(areAlertsOff ? `${name}. ${ALERTS.off}` : name)}
        onPress={() => openTab('/clock')}
        style={[layoutStyles.contentColumn, styles.strip]}
      >
        <Icon name={icon} color={foreground} size={20} />
        <Text variant="compactStrong" color={foreground} fill>
          {name}
        </Text>
        {areAlertsOff && <Icon name="bellOff" color={foreground} size={16} />}
        <StripCountdown session={session} color={foreground} />
      </Touchable>
    </View>
  );
}

function StripCountdown({ session, color }: { session: Session; color: ColorName }) {
  const status = statusAt(session, useSessionTime());
  const duration = formatDuration(Math.abs(status.countdown?.left ?? status.elapsed));
  return (
    <Text variant="compactStrong" color={color} align="right" tabular>
      {`${duration} ${stripCaption(status)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
