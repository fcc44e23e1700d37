import { useIsFocused, type Href } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { goBack } from '@/hooks/navigation';
import { BottomSafeArea, Screen, type ScreenProps } from '@/src/ui/Screen';
import { ScreenFocusContext } from '@/src/ui/screenFocus';
import { ClockStrip } from '../clock/ClockStrip';
import { AppNotices } from './AppNotices';

type AppScreenProps = Omit<ScreenProps, 'banner'>;

function ScreenFocusProvider({ children }: PropsWithChildren) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** A screen inside a tab. The tab bar supplies the clock strip and the bottom inset. */
export function TabScreen(props: AppScreenProps) {
  return (
    <ScreenFocusProvider>
      <Screen banner={<AppNotices />} {...props} />
    </ScreenFocusProvider>
  );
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
