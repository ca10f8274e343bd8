import { countCharacters } from '@danchu/domain';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipRow } from '../Chip';
import { Text } from '../Text';
import { Field, type Labelled } from './Field';
import { Input, type InputProps } from './Input';
import { useField, type Bound } from './useField';

export interface TextFieldProps<Typed extends FieldValues>
  extends Bound<Typed>, Labelled, Omit<InputProps, 'value' | 'invalid' | 'ref'> {
  /** Shows a count against this many characters. The schema holds the limit itself. */
  countTo?: number;
  /** Rewrites what was typed once the field is left. */
  tidy?: (typed: string) => string;
  /** Completions for what is typed so far, offered as chips. */
  suggest?: (typed: string) => string[];
}

export function TextField<Typed extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  style,
  countTo,
  tidy,
  suggest,
  ...input
}: TextFieldProps<Typed>) {
  const { value, onChange, onBlur, scrollAboveKeyboard, frameRef, inputRef, error } = useField({
    control,
    name,
  });
  const text = String(value ?? '');
  const suggestions = suggest && !input.readOnly ? suggest(text) : [];

  return (
    <Field
      ref={frameRef}
      {...{ label, hint, optional, style, error }}
      below={
        suggestions.length > 0 && (
          <ChipRow>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                selected={suggestion === text}
                onPress={() => onChange(suggestion)}
              />
            ))}
          </ChipRow>
        )
      }
      aside={countTo !== undefined && text !== '' && <Count text={text} max={countTo} />}
    >
      <Input
        {...input}
        ref={inputRef}
        label={label}
        value={text}
        invalid={error !== undefined}
        onFocus={(event) => {
          scrollAboveKeyboard();
          input.onFocus?.(event);
        }}
        onChangeText={(typed) => {
          // A multiline input grows as it is typed into.
          if (input.multiline) scrollAboveKeyboard();
          onChange(typed);
          input.onChangeText?.(typed);
        }}
        onBlur={(event) => {
          if (tidy && tidy(text) !== text) onChange(tidy(text));
          onBlur();
          input.onBlur?.(event);
        }}
      />
    </Field>
  );
}

function Count({ text, max }: { text: string; max: number }) {
  const count = countCharacters(text.trim());
  return <Text variant="caption" tone={count > max ? 'danger' : 'muted'}>{`${count}/${max}`}</Text>;
}
