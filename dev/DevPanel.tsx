import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { formatSpan } from '@/constants/format/times';
import { useLaunchState } from '@/hooks/useApp';
import { HOUR, MINUTE } from '@/src/domain/time';
import { Button, ButtonRow } from '@/src/ui/Button';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Segmented } from '@/src/ui/Segmented';
import { Sheet } from '@/src/ui/Sheet';
import { Text } from '@/src/ui/Text';
import { useDevControls, type DevServices } from './useDevControls';

const TITLE = 'Developer controls';
const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };
const CLOCK_STEPS = { '+1 min': MINUTE, '+10 min': 10 * MINUTE, '+1 h': HOUR, '+12 h': 12 * HOUR };
const SAMPLE_COUNTS = [10, 10_000];
const SCHEDULER_OPTIONS = [
  { value: 'real', label: 'Real' },
  { value: 'recording', label: 'Recording' },
  { value: 'denied', label: 'Denied' },
] as const;

/** A small handle at the top edge that opens the developer controls. */
export function DevPanel(services: DevServices) {
  const isAppOpen = useLaunchState((state) => state.app !== null);
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {isAppOpen && <DevControls {...services} />}
    </SafeAreaInsetsContext>
  );
}

function DevControls(services: DevServices) {
  const controls = useDevControls(services);
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  function openPanel() {
    setIsOpen(true);
    void controls.refreshApp();
  }

  if (!isOpen) {
    return (
      <Pressable role="button" aria-label={TITLE} onPress={openPanel} style={styles.handleArea}>
        <View style={styles.handle} />
      </Pressable>
    );
  }
  return (
    <Sheet
      title={TITLE}
      onClose={closePanel}
      footer={<Button label="Close" onPress={closePanel} />}
    >
      <SectionHeader
        title={`Clock: ${formatSpan(controls.offset)} ahead`}
        action={{ label: 'Reset', onPress: () => void controls.changeOffset(0) }}
      />
      <ButtonRow>
        {Object.entries(CLOCK_STEPS).map(([label, step]) => (
          <Button
            key={label}
            label={label}
            onPress={() => void controls.changeOffset(controls.offset + step)}
          />
        ))}
      </ButtonRow>

      <SectionHeader title="Alert scheduler" />
      <Segmented
        label="Alert scheduler"
        options={SCHEDULER_OPTIONS}
        value={controls.schedulerMode}
        onChange={(mode) => void controls.changeSchedulerMode(mode)}
      />
      {Object.entries(controls.alertLog).flatMap(([status, alerts]) =>
        alerts.map(({ title }, index) => (
          <Text key={`${status}${index}`} variant="caption">{`${status}: ${title}`}</Text>
        )),
      )}

      <SectionHeader title={`Sample history: ${controls.sampleCount} loaded`} />
      <ButtonRow>
        {SAMPLE_COUNTS.map((count) => (
          <Button
            key={count}
            label={`Load ${count}`}
            onPress={() => void controls.loadSampleHistory(count)}
          />
        ))}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  handleArea: {
    position: 'absolute',
    top: INSETS.top,
    alignSelf: 'center',
    padding: 12,
    paddingTop: 4,
  },
  handle: { width: 28, height: 4, borderRadius: 2, backgroundColor: '#74819680' },
});
