import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { Checkbox } from '../Checkbox';
import { Sheet } from '../Sheet';
import type { ChoiceProps } from './ChoiceField';
import { Field } from './Field';
import { PickerBox } from './PickerBox';
import { useField } from './useField';

/** One of many, chosen in a sheet. */
export function SelectField<Typed extends FieldValues, Option extends string>({
  control,
  name,
  options,
  labelOf,
  disabled,
  ...labelled
}: ChoiceProps<Typed, Option>) {
  const t = useText(formText);
  const { value, onChange, frameRef, error } = useField({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option === value);
  const { label, optional } = labelled;

  const choose = (option: Option | null) => {
    onChange(option);
    setOpen(false);
  };

  return (
    <Field ref={frameRef} {...labelled} error={error}>
      <PickerBox
        label={label}
        chosen={chosen && labelOf(chosen)}
        icon={ChevronDown}
        invalid={error !== undefined}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <View role="radiogroup" aria-label={label}>
          {optional && (
            <Checkbox radio label={t('none')} value={!chosen} onChange={() => choose(null)} />
          )}
          {options.map((option) => (
            <Checkbox
              key={option}
              radio
              label={labelOf(option)}
              value={option === chosen}
              onChange={() => choose(option)}
            />
          ))}
        </View>
      </Sheet>
    </Field>
  );
}
