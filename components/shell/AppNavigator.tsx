import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useStateAnnouncement } from '@/hooks/clock/useStateAnnouncement';
import { useAppLifecycle } from '@/hooks/shell/useAppLifecycle';
import { Announcer } from '@/src/ui/Announcer';
import { useTheme } from '@/src/ui/theme';

export function AppNavigator() {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }} />
      <AppEffects />
    </ThemeProvider>
  );
}

/** A separate component, so that its subscriptions do not re-render the navigator. */
function AppEffects() {
  useAppLifecycle();
  return <Announcer message={useStateAnnouncement()} />;
}
