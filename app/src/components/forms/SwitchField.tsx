import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '../Checkbox';
import { Text } from '../Text';
import { Toggle, type SwitchProps } from '../Toggle';
import { useField, type Bound } from './useField';

interface Props<Typed extends FieldValues>
  extends Bound<Typed>, Omit<SwitchProps, 'value' | 'onChange'> {
  /** A box to tick, as for consent, in place of a toggle. */
  checkbox?: boolean;
}

export function SwitchField<Typed extends FieldValues>({
  control,
  name,
  checkbox,
  ...rest
}: Props<Typed>) {
  const { value, onChange, frameRef, error } = useField({ control, name });
  const Control = checkbox ? Checkbox : Toggle;
  return (
    <View ref={frameRef} collapsable={false}>
      <Control {...rest} value={value === true} onChange={onChange} />
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
