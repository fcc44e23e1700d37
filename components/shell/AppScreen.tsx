import type { Href } from 'expo-router';
import { goBack } from '@/hooks/navigation';
import { BottomSafeArea, Screen, type ScreenProps } from '@/src/ui/Screen';
import { ClockStrip } from '../clock/ClockStrip';
import { AppNotices } from './AppNotices';

type AppScreenProps = Omit<ScreenProps, 'banner'>;

/** A screen inside a tab. The tab bar supplies the clock strip and the bottom inset. */
export function TabScreen(props: AppScreenProps) {
  return <Screen banner={<AppNotices />} {...props} />;
}

/** A screen pushed over the tabs. Back goes to `parentHref` if there is no history. */
export function StackScreen({ parentHref, ...props }: AppScreenProps & { parentHref: Href }) {
  return (
    <BottomSafeArea>
      <TabScreen onBack={() => goBack(parentHref)} {...props} />
      <ClockStrip />
    </BottomSafeArea>
  );
}
