import { Platform, StyleSheet, Text } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

/** Tells screen readers each new `message` without displaying it. */
export function Announcer({ message }: { message: string | null }) {
  useAnnouncement(message);
  if (Platform.OS !== 'web') return null;
  return (
    <Text role="status" aria-live="assertive" style={styles.visuallyHidden}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
