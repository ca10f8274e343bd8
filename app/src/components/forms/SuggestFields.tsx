import { suggestSizes } from '@danchu/domain';
import { suggestBrands } from '@danchu/domain/src/indexing';
import type { FieldValues } from 'react-hook-form';
import { useLocale } from '../../i18n';
import { TextField, type TextFieldProps } from './TextField';

/** Any brand can be typed; known ones are offered along the way. */
export function BrandField<Typed extends FieldValues>(props: TextFieldProps<Typed>) {
  const locale = useLocale();
  const suggest = (typed: string) => suggestBrands(typed).map(({ name }) => name[locale]);
  return <TextField autoCorrect={false} autoCapitalize="words" suggest={suggest} {...props} />;
}

export function SizeField<Typed extends FieldValues>(props: TextFieldProps<Typed>) {
  return (
    <TextField autoCorrect={false} autoCapitalize="characters" suggest={suggestSizes} {...props} />
  );
}
