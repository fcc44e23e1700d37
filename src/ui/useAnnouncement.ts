import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `message` on phones. Browsers announce role="alert" content themselves. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null || Platform.OS === 'web') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
