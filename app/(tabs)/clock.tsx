import { router } from 'expo-router';
import { ClockActions } from '@/components/clock/ClockActions';
import { NoClockState } from '@/components/clock/NoClockState';
import { RunningClock } from '@/components/clock/RunningClock';
import { TabScreen } from '@/components/shell/AppScreen';
import { CLOCK } from '@/constants/clock';
import { HISTORY } from '@/constants/history';
import { useRunningSession } from '@/hooks/clock/useRunningSession';
import { TextButton } from '@/src/ui/TextButton';

export default function ClockScreen() {
  const session = useRunningSession();
  return (
    <TabScreen
      title={CLOCK.title}
      headerRight={
        <TextButton
          label={HISTORY.title}
          icon="history"
          onPress={() => router.navigate('/history')}
        />
      }
      footer={session && <ClockActions session={session} />}
    >
      {session ? <RunningClock session={session} /> : <NoClockState />}
    </TabScreen>
  );
}
