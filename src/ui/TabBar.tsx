import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { getSpaceKeyProps } from './spaceKey';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';

export function TabBar({ label, children }: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={label}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabList}>
        {children}
      </View>
    </View>
  );
}

interface TabProps {
  label: string;
  icon: IconName;
  name: string;
  selected: boolean;
  onSelect: (name: string) => void;
}

export function Tab({ label, icon, name, selected, onSelect }: TabProps) {
  const selectTab = () => onSelect(name);
  const styles = useStyles();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      // iOS has no accessibility trait for "tab".
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={selectTab}
      {...getSpaceKeyProps(selectTab)}
      style={styles.tab}
    >
      <Icon name={icon} color={color} />
      <Text variant="tab" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabList: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
}));
