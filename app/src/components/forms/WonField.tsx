import { parseWon } from '@danchu/domain';
import type { FieldValues } from 'react-hook-form';
import { useFormat, useLocale } from '../../i18n';
import { TextField, type TextFieldProps } from './TextField';

const UNIT = { ko: { suffix: '원' }, en: { prefix: '₩' } };

/** Whole won. Commas go in once the field is left, so the cursor never jumps. */
export function WonField<Typed extends FieldValues>(props: TextFieldProps<Typed>) {
  const format = useFormat();
  const tidy = (typed: string) => {
    const amount = parseWon(typed);
    return amount === null ? typed : format.number(amount);
  };
  return <TextField inputMode="numeric" tidy={tidy} {...UNIT[useLocale()]} {...props} />;
}
