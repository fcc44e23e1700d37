import { Stack } from 'expo-router';

/** Puts the Calculator under a Result or Compare that is opened by a link. */
export const unstable_settings = { anchor: 'index' };

export default function CalculatorLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
