import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { ALERTS } from '@/constants/alerts';
import { planAlerts } from '@/src/domain/clock/alertPlan';
import type { Session } from '@/src/domain/clock/session';
import type { Bound } from '@/src/domain/clock/status';
import { useApp } from '../useApp';
import { useSettings } from '../useSettings';

/** The limits of `session` that still have an alert to come. */
export function useScheduledBounds(session: Session): Bound[] {
  const { alerts, clock } = useApp();
  const { alertMode } = useSettings();
  const isGranted = useStore(alerts, (state) => state.delivery === 'granted');
  const bounds = useStore(
    clock,
    useShallow((state) =>
      planAlerts(session, alertMode, state.deviceTime).map(({ bound }) => bound),
    ),
  );
  return isGranted ? bounds : [];
}

export function useAlertDelivery() {
  const { alerts, services } = useApp();
  const { delivery, bannerSeen, askPermission, dismissBanner } = useStore(alerts);
  const hasFailed = delivery === 'denied' || delivery === 'failed';
  return {
    needsAppOpen: services.scheduler.needsAppOpen,
    areAlertsOff: hasFailed || delivery === 'undetermined',
    bannerMessage: hasFailed && !bannerSeen ? ALERTS[delivery] : null,
    dismissBanner,
    requestPermission: delivery === 'undetermined' ? () => void askPermission() : null,
  };
}

const TEST_RESULT_MESSAGES = {
  granted: ALERTS.testSent,
  denied: ALERTS.testRefused,
  undetermined: ALERTS.testRefused,
  failed: ALERTS.testFailed,
};

export function useTestAlert() {
  const { alerts } = useApp();
  const [resultMessage, setResultMessage] = useState<string | null>(null);
  async function sendTestAlert() {
    setResultMessage(null);
    setResultMessage(TEST_RESULT_MESSAGES[await alerts.getState().sendTest()]);
  }
  return {
    resultMessage,
    sendTestAlert: () => void sendTestAlert(),
    dismissResult: () => setResultMessage(null),
  };
}
