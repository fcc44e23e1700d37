import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApp } from '../useApp';

/** Keeps the display on while the enclosing screen is focused. */
export function useKeepAwake(): void {
  const { device } = useApp().services;
  useFocusEffect(useCallback(() => device.keepAwake(), [device]));
}
