import { Tabs } from 'expo-router/js-tabs';
import { AppTabBar, TABS } from '@/components/shell/AppTabBar';
import { useIsDeferredRender } from '@/src/ui/Deferred';

export default function TabsLayout() {
  // The other tabs mount in the background after the first paint, so that they open at once.
  const lazy = !useIsDeferredRender();
  return (
    <Tabs
      tabBar={(props) => <AppTabBar {...props} />}
      screenOptions={{ headerShown: false, popToTopOnBlur: true, lazy }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
