import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { commonText, useText } from '../../i18n';
import { colors, space, typography } from '../../theme';
import { MAX_TEXT_SCALE, Text } from '../Text';
import { box } from './Field';

/** No `maxLength`: it breaks the last Hangul syllable while that is being composed. */
export interface InputProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  /** What a screen reader says. */
  label: string;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  /** A button inside the box's right edge. */
  trailing?: ReactNode;
  mono?: boolean;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * Follows `value`, and takes typed text at once. Inside a sheet, a `value` from outside arrives one
 * commit late, and `TextInput` would meanwhile revert the text and end the Hangul composition.
 */
function useInputText(value: string | undefined) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText] as const;
}

/** A bare text box, as for a search. A form uses `TextField`. */
export function Input({
  label,
  icon: Icon,
  prefix,
  suffix,
  trailing,
  mono,
  invalid,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const t = useText(commonText);
  const [text, setText] = useInputText(value);
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        box.rest,
        focused && box.focused,
        invalid && box.invalid,
        rest.readOnly && box.locked,
      ]}
    >
      {Icon && <Icon size={20} color={colors.textMuted} />}
      {prefix ? <Text tone="soft">{prefix}</Text> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        // iOS number pads have no return key. This label adds one above them.
        inputAccessoryViewButtonLabel={t('done')}
        {...rest}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          onChangeText?.(typed);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, mono && styles.mono, rest.multiline && styles.multiline]}
      />
      {suffix ? <Text tone="soft">{suffix}</Text> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const { fontFamily, fontSize, lineHeight } = typography.body;

const styles = StyleSheet.create({
  // One line takes no `lineHeight`, which pushes it off centre on iOS. The box shows the focus.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily,
    fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: typography.mono.fontFamily },
  // At `maxHeight` it scrolls inside, and still fits above the keyboard on a small phone.
  multiline: { minHeight: 124, maxHeight: 224, lineHeight, textAlignVertical: 'top' },
  trailing: { marginRight: -space.md },
});
