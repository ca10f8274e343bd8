import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '../Checkbox';
import { Chip, ChipRow } from '../Chip';
import { Field, type Labelled } from './Field';
import { useField, type Bound } from './useField';

export interface ChoiceProps<Typed extends FieldValues, Option extends string>
  extends Bound<Typed>, Labelled {
  options: readonly Option[];
  labelOf: (option: Option) => string;
  disabled?: boolean;
}

interface Props<Typed extends FieldValues, Option extends string> extends ChoiceProps<
  Typed,
  Option
> {
  /** With it, the options are rows that each have a line of explanation, in place of chips. */
  captionOf?: (option: Option) => string;
  /** A first chip, such as "All", that stands for null. */
  noneLabel?: string;
}

/** One of a few. Tapping the chosen chip of an optional field clears it to null. */
export function ChoiceField<Typed extends FieldValues, Option extends string>({
  control,
  name,
  options,
  labelOf,
  captionOf,
  noneLabel,
  disabled,
  ...labelled
}: Props<Typed, Option>) {
  const { value, onChange, frameRef, error } = useField({ control, name });
  const choose = (option: Option) =>
    onChange(labelled.optional && option === value ? null : option);

  return (
    <Field ref={frameRef} {...labelled} error={error}>
      <View role="radiogroup" aria-label={labelled.label}>
        {captionOf ? (
          options.map((option) => (
            <Checkbox
              key={option}
              radio
              label={labelOf(option)}
              caption={captionOf(option)}
              value={option === value}
              disabled={disabled}
              onChange={() => choose(option)}
            />
          ))
        ) : (
          <ChipRow wrap>
            {noneLabel ? (
              <Chip
                role="radio"
                label={noneLabel}
                selected={!value}
                disabled={disabled}
                onPress={() => onChange(null)}
              />
            ) : null}
            {options.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={labelOf(option)}
                selected={option === value}
                disabled={disabled}
                onPress={() => choose(option)}
              />
            ))}
          </ChipRow>
        )}
      </View>
    </Field>
  );
}
