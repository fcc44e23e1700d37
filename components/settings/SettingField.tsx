import type { Settings } from '@/src/domain/settings';
import { Column } from '@/src/ui/layout';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Text } from '@/src/ui/Text';
import { SettingControl, type SettingControlProps } from './SettingControl';

export function SettingField<Key extends keyof Settings>({
  hint,
  ...controlProps
}: SettingControlProps<Key> & { hint?: string }) {
  return (
    <Column>
      <SectionHeader title={controlProps.label} />
      <SettingControl {...controlProps} />
      {hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
