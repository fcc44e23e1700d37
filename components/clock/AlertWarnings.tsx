import { ALERTS } from '@/constants/alerts';
import { useAlertDelivery } from '@/hooks/clock/useAlerts';
import { useSettings } from '@/hooks/useSettings';
import type { Time } from '@/src/domain/answer';
import { alertingBounds } from '@/src/domain/clock/alertPlan';
import { Hint } from '@/src/ui/Hint';
import { Notice } from '@/src/ui/Notice';

/** Warns if the expiry of `limits` will not alert. */
export function AlertWarnings({ limits }: { limits: Time }) {
  const { alertMode } = useSettings();
  const { areAlertsOff, bannerMessage, dismissBanner, requestPermission } = useAlertDelivery();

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
  return alertsAtExpiry ? null : <Hint emphasized icon="bellOff" message={ALERTS.noExpiryAlert} />;
}
