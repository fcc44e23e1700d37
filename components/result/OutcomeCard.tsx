import { View } from 'react-native';
import { refusalReason, refusalTitle } from '@/constants/answers';
import { formatPrintedTime, formatRange, formatTime } from '@/constants/format/quantities';
import { RESULT } from '@/constants/result';
import { BASIS_NAMES } from '@/constants/terms';
import type { Outcome, Refusal, Time } from '@/src/domain/answer';
import { Card } from '@/src/ui/Card';
import { Icon } from '@/src/ui/Icon';
import { fitFontSize, LargeNumber } from '@/src/ui/LargeNumber';
import { Column, Row } from '@/src/ui/layout';
import { Text } from '@/src/ui/Text';
import { useLayoutMetrics } from '@/src/ui/useLayoutMetrics';

/** The card's padding plus the unit label, in dp. */
const RESERVED_WIDTH = 100;

export function OutcomeCard({ outcome }: { outcome: Outcome }) {
  return outcome.kind === 'time' ? <TimeCard time={outcome} /> : <RefusalCard refusal={outcome} />;
}

function TimeCard({ time }: { time: Time }) {
  const { contentWidth } = useLayoutMetrics();
  const range = formatRange(time);
  return (
    <Card>
      <View accessible role="group" aria-label={`${BASIS_NAMES[time.basis]} ${formatTime(time)}`}>
        <Column gap="none" align="center">
          <Text color="muted">{BASIS_NAMES[time.basis]}</Text>
          <Row align="baseline">
            <LargeNumber
              value={range}
              fontSize={fitFontSize(range.length, contentWidth - RESERVED_WIDTH, 66)}
            />
            <Text variant="heading" color="muted">
              {RESULT.minutes}
            </Text>
          </Row>
          <Text color="muted">{formatPrintedTime(time)}</Text>
        </Column>
      </View>
    </Card>
  );
}

function RefusalCard({ refusal }: { refusal: Refusal }) {
  return (
    <Card background="redTint" border="red">
      <Column align="center">
        <Icon name="stop" color="red" size={48} />
        <Text variant="heading" color="red" align="center" headingLevel={2}>
          {refusalTitle(refusal).replace(': ', ':\n')}
        </Text>
        {refusal.kind === 'no-guidance' && <Text align="center">{refusalReason(refusal)}.</Text>}
      </Column>
    </Card>
  );
}
