import { ALERTS } from '@/constants/alerts';
import { useTestAlert } from '@/hooks/clock/useAlerts';
import { ListCard } from '@/src/ui/Card';
import { ListItem } from '@/src/ui/ListItem';
import { Notice } from '@/src/ui/Notice';

export function TestAlertItem() {
  const { resultMessage, sendTestAlert, dismissResult } = useTestAlert();
  return (
    <>
      <ListCard>
        <ListItem
          icon="bell"
          title={ALERTS.test}
          subtitle={ALERTS.testHint}
          onPress={sendTestAlert}
        />
      </ListCard>
      {resultMessage && (
        <Notice announce icon="info" message={resultMessage} onDismiss={dismissResult} />
      )}
    </>
  );
}
