import { problem, Refusal, type RefusalCode } from '@danchu/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';
import { showError } from '../toast';

interface Options<Typed extends FieldValues, Checked> {
  schema: v.GenericSchema<Typed, Checked>;
  defaultValues: NoInfer<DefaultValues<Typed>>;
  /** `typed` is what a call takes; `checked` is the same, cleaned by the schema. */
  onSubmit: (typed: Typed, checked: Checked) => unknown;
  /** The field at which each of these refusals shows. */
  fieldOf?: NoInfer<Partial<Record<RefusalCode, Path<Typed>>>>;
}

export interface SchemaForm<Typed extends FieldValues> extends UseFormReturn<Typed> {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Why the last submit failed, unless a field is showing it. */
  error: unknown;
}

export type FormStatus = Pick<
  SchemaForm<FieldValues>,
  'submit' | 'isSubmitting' | 'isDirty' | 'error'
>;

/** A form checked by the same schema as its call. A failed submit keeps all that was typed. */
export function useSchemaForm<Typed extends FieldValues, Checked>({
  schema,
  defaultValues,
  onSubmit,
  fieldOf,
}: Options<Typed, Checked>): SchemaForm<Typed> {
  const form = useForm<Typed>({
    defaultValues,
    resolver: valibotResolver(schema, undefined, { raw: true }),
  });
  const [error, setError] = useState<unknown>(null);
  const sending = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function showFailure(thrown: unknown) {
    if (!isMounted.current) return showError(thrown);
    if (!(thrown instanceof Refusal)) return setError(thrown);
    const named = String(thrown.values.field ?? '');
    const field =
      fieldOf?.[thrown.code] ??
      (get(form.getValues(), named) === undefined ? null : (named as Path<Typed>));
    if (!field) return setError(thrown);
    form.setError(field, { message: problem(thrown.code, thrown.values) }, { shouldFocus: true });
  }

  async function send(typed: Typed) {
    try {
      await onSubmit(typed, v.parse(schema, typed));
      form.reset(form.getValues(), { keepValues: true });
    } catch (thrown) {
      showFailure(thrown);
    }
  }

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setError(null);
    await form.handleSubmit(send)();
    sending.current = false;
  }

  const { isSubmitting, isDirty } = form.formState;
  return { ...form, submit, isSubmitting, isDirty, error };
}
