import { View } from 'react-native';
import { ALERTS } from '@/constants/alerts';
import { CLOCK } from '@/constants/clock';
import { formatMinutes } from '@/constants/format/quantities';
import { formatClock } from '@/constants/format/times';
import { useScheduledBounds } from '@/hooks/clock/useAlerts';
import { useSettings } from '@/hooks/useSettings';
import { isSingle, type Time } from '@/src/domain/answer';
import type { Session } from '@/src/domain/clock/session';
import { getDeviceTimeAt, type Bound } from '@/src/domain/clock/status';
import { Icon } from '@/src/ui/Icon';
import { Column, Row } from '@/src/ui/layout';
import { Text } from '@/src/ui/Text';

/** The clock time of the start and of each limit, under the progress bar. */
export function LimitLabels({ session, limits }: { session: Session; limits: Time }) {
  const { timeZone } = useSettings();
  const scheduledBounds = useScheduledBounds(session);

  const renderBound = (bound: Bound, align: LabelProps['align']) => (
    <Label
      name={formatMinutes(limits[bound])}
      time={formatClock(getDeviceTimeAt(session, limits[bound]), timeZone)}
      hasAlert={scheduledBounds.includes(bound)}
      align={align}
    />
  );

  // Flexible spacers move the lower label towards its marker without overlapping its neighbors.
  return (
    <Row gap="xs" align="start">
      <Label
        name={CLOCK.start}
        time={formatClock(getDeviceTimeAt(session, 0), timeZone)}
        align="start"
      />
      {!isSingle(limits) && <View style={{ flexGrow: limits.lower }} />}
      {!isSingle(limits) && renderBound('lower', 'center')}
      <View style={{ flexGrow: Math.max(1, limits.upper - limits.lower) }} />
      {renderBound('upper', 'end')}
    </Row>
  );
}

interface LabelProps {
  name: string;
  time: string;
  hasAlert?: boolean;
  align: 'start' | 'center' | 'end';
}

function Label({ name, time, hasAlert, align }: LabelProps) {
  const accessibilityLabel = hasAlert ? `${name} ${time}. ${ALERTS.willAlert}` : `${name} ${time}`;
  return (
    <View accessible role="group" aria-label={accessibilityLabel}>
      <Column gap="none" align={align}>
        <Row gap="xs">
          {hasAlert && <Icon name="bell" color="muted" size={14} />}
          <Text variant="compact" color="muted">
            {name}
          </Text>
        </Row>
        <Text variant="compactStrong" tabular>
          {time}
        </Text>
      </Column>
    </View>
  );
}
