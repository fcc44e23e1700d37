import { NoClockState } from '@/components/clock/NoClockState';
import { WeatherChangeView } from '@/components/clock/WeatherChangeView';
import { StackScreen } from '@/components/shell/AppScreen';
import { WEATHER_CHANGE } from '@/constants/clock';
import { useRunningSession } from '@/hooks/clock/useRunningSession';

export default function WeatherChangeScreen() {
  const session = useRunningSession();
  if (session) return <WeatherChangeView key={session.id} session={session} />;
  return (
    <StackScreen title={WEATHER_CHANGE.title} parentHref="/clock">
      <NoClockState />
    </StackScreen>
  );
}
