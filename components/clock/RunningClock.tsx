import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { ALERTS } from '@/constants/alerts';
import { CLOCK } from '@/constants/clock';
import { formatClock } from '@/constants/format/times';
import { describeWeather, marksFor, tableTypeDetail, treatmentDetails } from '@/constants/readback';
import { LABELS } from '@/constants/terms';
import { useAlertDelivery } from '@/hooks/clock/useAlerts';
import { useKeepAwake } from '@/hooks/clock/useKeepAwake';
import { useDeviceMinute } from '@/hooks/clock/useNow';
import { useClockActions, useLight } from '@/hooks/clock/useRunningSession';
import { useSettings } from '@/hooks/useSettings';
import {
  getLatestCalculation,
  limitsOf,
  weatherChanges,
  type Session,
} from '@/src/domain/clock/session';
import { getDeviceTimeAt, type Light } from '@/src/domain/clock/status';
import { Deferred } from '@/src/ui/Deferred';
import { DetailList } from '@/src/ui/DetailList';
import { Hint } from '@/src/ui/Hint';
import { Column } from '@/src/ui/layout';
import { Notice } from '@/src/ui/Notice';
import { ScrollTarget } from '@/src/ui/ScrollArea';
import { FlightRow } from '../history/FlightRow';
import { MarkList } from '../shell/MarkList';
import { AlertWarnings } from './AlertWarnings';
import { LimitLabels } from './LimitLabels';
import { LiveTimers } from './LiveTimers';
import { StatusCard } from './StatusCard';

export function RunningClock({ session }: { session: Session }) {
  useKeepAwake();
  const { needsAppOpen } = useAlertDelivery();
  const light = useLight(session);
  const limits = limitsOf(session);
  return (
    <>
      <StatusScrollTarget light={light}>
        {limits.kind === 'time' && <AlertWarnings limits={limits} />}
        <StatusCard session={session} light={light} />
      </StatusScrollTarget>
      {session.setBackBy > 0 && <Notice announce message={CLOCK.setBack(session.setBackBy)} />}
      <Column gap="xs">
        <LiveTimers session={session} />
        {limits.kind === 'time' && <LimitLabels session={session} limits={limits} />}
      </Column>
      {limits.kind === 'time' && needsAppOpen && <Hint message={ALERTS.pageMustStayOpen} />}
      <MarkList marks={marksFor(session.provenance, getLatestCalculation(session).outcome)} />
      <Deferred>
        <ClockDetails session={session} />
      </Deferred>
      {weatherChanges(session).length > 0 && <Hint message={CLOCK.shortestTimeApplies} />}
    </>
  );
}

/** Scrolls the status back into view when the light changes or the screen regains focus. */
function StatusScrollTarget({ light, children }: PropsWithChildren<{ light: Light }>) {
  const isFocused = useIsFocused();
  return <ScrollTarget trigger={`${light} ${isFocused}`}>{children}</ScrollTarget>;
}

function ClockDetails({ session }: { session: Session }) {
  const { timeZone, tempUnit } = useSettings();
  const { saveFlight } = useClockActions();
  const now = useDeviceMinute();
  const { treatment, weather } = getLatestCalculation(session);
  const startDetail = {
    label: CLOCK.start,
    value: formatClock(getDeviceTimeAt(session, 0), timeZone),
  };
  const details = [
    // With limits, the start time is shown under the progress bar.
    ...(limitsOf(session).kind === 'time' ? [] : [startDetail]),
    { label: CLOCK.now, value: formatClock(now, timeZone) },
    ...treatmentDetails(treatment),
    ...(treatment.tableType === 'adjusted' ? [tableTypeDetail(treatment)] : []),
    { label: LABELS.weather, value: describeWeather(weather, tempUnit) },
  ];
  return (
    <DetailList details={details}>
      <FlightRow session={session} saveFlight={saveFlight} />
    </DetailList>
  );
}
