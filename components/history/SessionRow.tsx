import { View } from 'react-native';
import { limitsLabel, limitsText, stateName } from '@/constants/clock';
import { formatClock } from '@/constants/format/times';
import { HISTORY, STOP_REASONS } from '@/constants/history';
import { describeFluid, describeWeather, marksFor } from '@/constants/readback';
import { useSettings } from '@/hooks/useSettings';
import type { Session } from '@/src/domain/clock/session';
import { IconButton } from '@/src/ui/IconButton';
import { Column } from '@/src/ui/layout';
import { SwipeToDelete } from '@/src/ui/SwipeToDelete';
import { Text } from '@/src/ui/Text';
import { createThemedStyles } from '@/src/ui/theme';
import { RADIUS, SPACING } from '@/src/ui/tokens';
import { Touchable } from '@/src/ui/Touchable';
import { LIGHT_APPEARANCE } from '../clock/lightAppearance';
import { Lamp } from '../clock/TrafficLight';
import { getRecordedStatus } from './recordedStatus';

interface SessionRowProps {
  session: Session;
  onOpen: (id: string) => void;
  onDelete: (id: string) => void;
}

export function SessionRow({ session, onOpen, onDelete }: SessionRowProps) {
  const styles = useStyles();
  const { timeZone, tempUnit } = useSettings();
  const { label, status, weather } = getRecordedStatus(session);
  const { limits } = status;
  const title = [formatClock(session.appliedAt, timeZone), session.flightNumber]
    .filter(Boolean)
    .join(' · ');
  const detailLines = [
    describeFluid(session.calculation.treatment),
    describeWeather(weather, tempUnit),
    limits.kind === 'time' && `${limitsLabel(limits)}: ${limitsText(limits)}`,
    session.stop && session.stop.reason !== 'stopped' && STOP_REASONS[session.stop.reason],
    ...marksFor(session.provenance),
  ];
  return (
    <SwipeToDelete onSwipe={() => onDelete(session.id)}>
      <View style={styles.card}>
        <Touchable onPress={() => onOpen(session.id)} style={styles.summary}>
          <Lamp light={status.light} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="captionStrong" color={LIGHT_APPEARANCE[status.light].color}>
              {`${label}: ${stateName(status)}`}
            </Text>
            <Text variant="caption" color="muted">
              {detailLines.filter(Boolean).join('\n')}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          accessibilityLabel={HISTORY.deleteSession(title)}
          icon="trash"
          onPress={() => onDelete(session.id)}
        />
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
}));
