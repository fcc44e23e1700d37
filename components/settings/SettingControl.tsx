import { APP } from '@/constants/app';
import { useSetting } from '@/hooks/useSettings';
import type { Settings } from '@/src/domain/settings';
import { Hint } from '@/src/ui/Hint';
import type { Option } from '@/src/ui/option';
import { Segmented } from '@/src/ui/Segmented';

export interface SettingControlProps<Key extends keyof Settings> {
  settingKey: Key;
  label: string;
  options: readonly Option<Settings[Key]>[];
  /** Replaces the default action, which stores the selected value. */
  onChange?: (value: Settings[Key]) => void;
}

/** A setting's segmented control, disabled and marked if the operator has locked it. */
export function SettingControl<Key extends keyof Settings>({
  settingKey,
  label,
  options,
  onChange,
}: SettingControlProps<Key>) {
  const { value, setValue, lockedBy } = useSetting(settingKey);
  return (
    <>
      <Segmented
        label={label}
        options={options}
        value={value}
        onChange={onChange ?? setValue}
        disabled={lockedBy !== null}
      />
      <LockNote lockedBy={lockedBy} />
    </>
  );
}

export function LockNote({ lockedBy }: { lockedBy: string | null }) {
  return lockedBy === null ? null : <Hint icon="lock" message={APP.setBy(lockedBy)} />;
}
