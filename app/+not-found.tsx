import { router } from 'expo-router';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { APP, NOT_FOUND } from '@/constants/app';

export default function NotFoundScreen() {
  return (
    <FailureScreen
      {...NOT_FOUND}
      actionLabel={APP.toCalculator}
      onAction={() => router.replace('/')}
    />
  );
}
