import type { PropsWithChildren } from 'react';
import { flipSign } from '@/src/domain/temperature';
import { IconButton } from '@/src/ui/IconButton';
import { Row } from '@/src/ui/layout';
import { TextField } from '@/src/ui/TextField';

interface TemperatureInputProps extends PropsWithChildren {
  label: string;
  signLabel: string;
  suffix?: string;
  text: string;
  invalid: boolean;
  onChangeText: (text: string) => void;
}

/** Has its own sign key, because the iOS decimal pad has no minus. */
export function TemperatureInput({
  label,
  signLabel,
  suffix,
  text,
  invalid,
  onChangeText,
  children,
}: TemperatureInputProps) {
  return (
    <Row align="stretch" wrap>
      <IconButton
        outlined
        accessibilityLabel={signLabel}
        icon={{ character: '±' }}
        onPress={() => onChangeText(flipSign(text))}
      />
      <TextField
        fill
        label={label}
        prefix={label}
        suffix={suffix}
        variant="heading"
        textAlign="right"
        inputMode="decimal"
        maxLength={12}
        value={text}
        invalid={invalid}
        onChangeText={onChangeText}
      />
      {children}
    </Row>
  );
}
