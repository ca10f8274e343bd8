import { readProblem, Refusal } from '@danchu/domain';
import { use, useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { useErrorText } from '../../i18n';
import { FieldScrollContext } from '../Scroller';

export interface Bound<Typed extends FieldValues> {
  control: Control<Typed>;
  name: Path<Typed>;
}

function refusalOf(message: string, value: unknown): Refusal {
  const refusal = readProblem(message);
  return refusal.code === 'invalid_value' && !value ? new Refusal('required') : refusal;
}

/** Ties a field to its form. The first one with an error scrolls into view and takes the focus. */
export function useField<Typed extends FieldValues>({ control, name }: Bound<Typed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorText = useErrorText();
  const fieldScroll = use(FieldScrollContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      fieldScroll?.scrollToField(frameRef.current);
    },
  }));

  return {
    value,
    onChange,
    onBlur() {
      fieldScroll?.setFocusedField(null);
      onBlur();
    },
    scrollAboveKeyboard: () => fieldScroll?.setFocusedField(frameRef.current),
    frameRef,
    inputRef,
    error: error && errorText(refusalOf(error.message ?? '', value)),
  };
}
