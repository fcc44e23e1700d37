import { useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, type View } from 'react-native';
import { useFieldStyles } from './fieldStyles';
import { useSetFocusedView } from './ScrollArea';
import { getFontStyle, Text } from './Text';
import { useTheme } from './theme';
import { DIGIT_WIDTH_EM, SIZES, SPACING, TEXT_VARIANTS, type TextVariant } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  /** Visible text inside the field, before and after the value. */
  prefix?: string;
  suffix?: string;
  variant?: TextVariant;
  /** The input is at least wide enough for this many digits. */
  minCharacters?: number;
  invalid?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function TextField({
  label,
  prefix,
  suffix,
  variant = 'body',
  minCharacters = 5,
  invalid,
  fill,
  textAlign,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const { colors, textScale, manualTextScale } = useTheme();
  const minWidth = minCharacters * DIGIT_WIDTH_EM * getFontStyle(variant, textScale).fontSize;
  const setFocusedView = useSetFocusedView();
  const boxRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // lineHeight is omitted: on iOS it misaligns the text of a single-line input.
  const { fontFamily, fontSize } = getFontStyle(variant, manualTextScale);

  return (
    <Pressable
      ref={boxRef}
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        fieldStyles.box,
        fill && fieldStyles.fill,
        invalid && fieldStyles.invalid,
        isFocused && fieldStyles.focused,
      ]}
    >
      {prefix && <Affix text={prefix} />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
        placeholderTextColor={colors.muted}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
          setFocusedView?.(boxRef.current);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedView?.(null);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { fontFamily, fontSize, textAlign, color: colors.text, width: minWidth },
        ]}
      />
      {suffix && <Affix text={suffix} />}
    </Pressable>
  );
}

function Affix({ text }: { text: string }) {
  return (
    <Text variant="compactStrong" color="muted" aria-hidden>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The enclosing box draws the focus indicator.
  input: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget - 2,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 120, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
