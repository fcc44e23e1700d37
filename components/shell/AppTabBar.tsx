import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useCallback } from 'react';
import { APP } from '@/constants/app';
import { CALCULATOR } from '@/constants/calculator';
import { CLOCK } from '@/constants/clock';
import { DOCUMENTS } from '@/constants/documents';
import { SETTINGS } from '@/constants/settings';
import { Tab, TabBar } from '@/src/ui/TabBar';
import { ClockStrip } from '../clock/ClockStrip';

export const TABS = [
  { routeName: '(calculator)', label: CALCULATOR.title, icon: 'calculator' },
  { routeName: 'clock', label: CLOCK.title, icon: 'timer' },
  { routeName: 'documents', label: DOCUMENTS.title, icon: 'book' },
  { routeName: 'settings', label: SETTINGS.title, icon: 'settings' },
] as const;

export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const activeRoute = state.routes[state.index];

  // A stable callback lets the unchanged tabs skip rendering on each navigation.
  const selectTab = useCallback(
    (routeName: string) => {
      const { routes, index } = navigation.getState();
      const currentRoute = routes[index];
      if (routeName === currentRoute?.name) {
        // A nested stack listens for tabPress and pops to its first screen.
        navigation.emit({ type: 'tabPress', target: currentRoute.key, canPreventDefault: true });
      } else {
        navigation.navigate(routeName);
      }
    },
    [navigation],
  );

  return (
    <>
      {activeRoute?.name !== 'clock' && <ClockStrip />}
      <TabBar label={APP.tabs}>
        {TABS.map(({ routeName, label, icon }) => (
          <Tab
            key={routeName}
            label={label}
            icon={icon}
            selected={routeName === activeRoute?.name}
            name={routeName}
            onSelect={selectTab}
          />
        ))}
      </TabBar>
    </>
  );
}
