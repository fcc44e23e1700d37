import { CLOCK, stateAdvice, stateName } from '@/constants/clock';
import { formatClock } from '@/constants/format/times';
import { useSettings } from '@/hooks/useSettings';
import { limitsOf, type Session } from '@/src/domain/clock/session';
import { getDeviceTimeAt, type Light } from '@/src/domain/clock/status';
import type { TimeZone } from '@/src/domain/time';
import { Card } from '@/src/ui/Card';
import { Column, Row } from '@/src/ui/layout';
import { Text } from '@/src/ui/Text';
import { LIGHT_APPEARANCE } from './lightAppearance';
import { TrafficLight } from './TrafficLight';

function formatDeadline(session: Session, light: Light, zone: TimeZone): string | null {
  const limits = limitsOf(session);
  if (limits.kind !== 'time') return null;
  if (light === 'green')
    return CLOCK.until(formatClock(getDeviceTimeAt(session, limits.lower), zone));
  const expiry = formatClock(getDeviceTimeAt(session, limits.upper), zone);
  return light === 'amber' ? CLOCK.expires(expiry) : CLOCK.expired(expiry);
}

export function StatusCard({ session, light }: { session: Session; light: Light }) {
  const { timeZone } = useSettings();
  const { color, tint } = LIGHT_APPEARANCE[light];
  const state = { light, limits: limitsOf(session) };
  const deadline = formatDeadline(session, light, timeZone);
  return (
    <Card background={tint} border={color} dashed={light === 'grey'}>
      <Row gap="lg">
        <TrafficLight light={light} />
        <Column gap="xs" fill>
          <Text variant="title" color={color} headingLevel={2}>
            {stateName(state)}
          </Text>
          {deadline && <Text variant="subheading">{deadline}</Text>}
          <Text variant={deadline ? 'caption' : 'captionStrong'}>{stateAdvice(state)}</Text>
        </Column>
      </Row>
    </Card>
  );
}
