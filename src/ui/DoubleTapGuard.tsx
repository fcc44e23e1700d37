import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Intercepts touches briefly after mounting, so that a double tap cannot press a new control. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    isActive && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  );
}
