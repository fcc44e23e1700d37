import { authorityName } from '@/constants/answers';
import { CLOCK, limitsLabel, limitsText, stateName } from '@/constants/clock';
import { formatClock, formatDay } from '@/constants/format/times';
import { SESSION, STOP_REASONS } from '@/constants/history';
import { marksFor } from '@/constants/readback';
import { SETTINGS } from '@/constants/settings';
import type { SaveFlight } from '@/hooks/history/useFlightForm';
import { useSettings } from '@/hooks/useSettings';
import type { Session } from '@/src/domain/clock/session';
import { Card } from '@/src/ui/Card';
import { Deferred } from '@/src/ui/Deferred';
import { DetailList } from '@/src/ui/DetailList';
import { Column, Row } from '@/src/ui/layout';
import { Notice } from '@/src/ui/Notice';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Text } from '@/src/ui/Text';
import { LIGHT_APPEARANCE } from '../clock/lightAppearance';
import { Lamp } from '../clock/TrafficLight';
import { MarkList } from '../shell/MarkList';
import { CalculationRecord } from './CalculationRecord';
import { ChangeRecord } from './ChangeRecord';
import { FlightRow } from './FlightRow';
import { getRecordedStatus } from './recordedStatus';

export function SessionRecord({
  session,
  saveFlight,
}: {
  session: Session;
  saveFlight: SaveFlight;
}) {
  const { timeZone } = useSettings();
  const { provenance, stop } = session;
  const { label, status } = getRecordedStatus(session);
  const { color, tint } = LIGHT_APPEARANCE[status.light];
  const { limits } = status;
  return (
    <>
      <Card background={tint} border={color}>
        <Row gap="md">
          <Lamp light={status.light} />
          <Column gap="none" fill>
            <Text variant="caption">{label}</Text>
            <Text variant="heading" color={color}>
              {stateName(status)}
            </Text>
          </Column>
        </Row>
      </Card>
      <MarkList marks={marksFor(provenance, session.calculation.outcome)} />
      {session.setBackBy > 0 && <Notice message={CLOCK.setBack(session.setBackBy)} />}
      <DetailList
        details={[
          { label: SESSION.date, value: formatDay(session.appliedAt, timeZone) },
          { label: SESSION.started, value: formatClock(session.appliedAt, timeZone) },
          ...(stop
            ? [{ label: STOP_REASONS[stop.reason], value: formatClock(stop.at, timeZone) }]
            : []),
          { label: limitsLabel(limits), value: limitsText(limits) },
        ]}
      >
        <FlightRow session={session} saveFlight={saveFlight} />
      </DetailList>

      <Deferred>
        <CalculationRecord
          title={SESSION.firstAnswer}
          calculation={session.calculation}
          authorityId={provenance.authorityId}
          dataVersion={provenance.dataVersion}
        />
        {session.changes.map((change, index) => (
          <ChangeRecord key={index} change={change} authorityId={provenance.authorityId} />
        ))}

        <SectionHeader title={SESSION.data} />
        <DetailList
          details={[
            { label: SETTINGS.authority, value: authorityName(provenance) },
            { label: SETTINGS.season, value: provenance.season },
            { label: SESSION.dataVersion, value: provenance.dataVersion },
          ]}
        />
      </Deferred>
    </>
  );
}
