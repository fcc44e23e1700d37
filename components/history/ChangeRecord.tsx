import { limitsText } from '@/constants/clock';
import { formatClock } from '@/constants/format/times';
import { SESSION } from '@/constants/history';
import { useSettings } from '@/hooks/useSettings';
import type { StartChange, WeatherChange } from '@/src/domain/clock/session';
import { Card } from '@/src/ui/Card';
import { DetailRow } from '@/src/ui/DetailList';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Text } from '@/src/ui/Text';
import { CalculationRecord } from './CalculationRecord';

interface ChangeRecordProps {
  change: StartChange | WeatherChange;
  authorityId: string;
}

export function ChangeRecord({ change, authorityId }: ChangeRecordProps) {
  const { timeZone } = useSettings();
  const time = formatClock(change.at, timeZone);
  if (change.kind === 'start') {
    return (
      <>
        <SectionHeader title={SESSION.startMoved(time)} />
        <Card>
          <Text>{SESSION.move(change, timeZone)}</Text>
        </Card>
      </>
    );
  }
  return (
    <CalculationRecord
      title={SESSION.weatherChanged(time)}
      calculation={change.calculation}
      authorityId={authorityId}
      dataVersion={change.dataVersion}
    >
      <DetailRow label={SESSION.limitsAfterChange} value={limitsText(change.limits)} />
    </CalculationRecord>
  );
}
