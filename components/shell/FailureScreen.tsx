import { APP } from '@/constants/app';
import { Button } from '@/src/ui/Button';
import { EmptyState } from '@/src/ui/EmptyState';
import { BottomSafeArea, Screen } from '@/src/ui/Screen';

interface FailureScreenProps {
  title: string;
  body: string;
  actionLabel?: string;
  onAction: () => void;
}

/** Depends on no store, so it also renders when the app has failed to open. */
export function FailureScreen({
  title,
  body,
  actionLabel = APP.retry,
  onAction,
}: FailureScreenProps) {
  return (
    <BottomSafeArea>
      <Screen title={APP.name}>
        <EmptyState icon="warning" title={title} body={body}>
          <Button label={actionLabel} variant="primary" onPress={onAction} />
        </EmptyState>
      </Screen>
    </BottomSafeArea>
  );
}
