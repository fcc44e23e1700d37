export interface Option<T extends string> {
  value: T;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** The props shared by all single-choice controls. */
export interface ChoiceProps<T extends string> {
  /** The accessible name of the control. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}
