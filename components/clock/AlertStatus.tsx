import { ALERTS } from '@/constants/alerts';
import { useAlertDelivery } from '@/hooks/clock/useAlerts';
import { useSettings } from '@/hooks/useSettings';
import type { Time } from '@/src/domain/answer';
import { alertingBounds } from '@/src/domain/clock/alertPlan';
import { Hint } from '@/src/ui/Hint';
import { Notice } from '@/src/ui/Notice';

/** States every reason why an alert for `limits` may not be delivered. */
export function AlertStatus({ limits }: { limits: Time }) {
  const { alertMode } = useSettings();
  const { areAlertsOff, needsAppOpen, bannerMessage, dismissBanner, requestPermission } =
    useAlertDelivery();

  if (areAlertsOff) {
    const action = requestPermission && {
      label: ALERTS.turnOn,
      accessibilityLabel: ALERTS.turnOnLabel,
      onPress: requestPermission,
    };
    return (
      <>
        <Hint emphasized icon="bellOff" message={ALERTS.off} action={action} />
        {bannerMessage && <Notice announce message={bannerMessage} onDismiss={dismissBanner} />}
      </>
    );
  }
  const alertsAtExpiry = alertingBounds(limits, alertMode).includes('upper');
  return (
    <>
      {!alertsAtExpiry && <Hint emphasized icon="bellOff" message={ALERTS.noExpiryAlert} />}
      {needsAppOpen && <Hint message={ALERTS.pageMustStayOpen} />}
    </>
  );
}
