import {
  CARRIER_IDS,
  CARRIERS,
  Refusal,
  type CarrierId,
  type Locale,
  type RefusalCode,
} from '@danchu/domain';
import { useCallback } from 'react';
import { Failure } from '../api/failure';
import { useLocale } from './locale';
import { refusalText } from './refusals';
import { failureText } from './text/failures';

/** A newer server may answer with a code that this version of the app has no words for. */
const isWorded = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.hasOwn(refusalText.phrases.ko, code);

const ALTERNATIVE_SEPARATORS: Record<Locale, string> = { ko: ' 또는 ', en: ' or ' };

function formatCarrierValues(carrierId: CarrierId, locale: Locale) {
  const { name, digits = [] } = CARRIERS[carrierId];
  return { carrier: name[locale], digits: digits.join(ALTERNATIVE_SEPARATORS[locale]) };
}

/** What a person reads about any error. It never shows the error's own message. */
export function errorText(error: unknown, locale: Locale): string {
  if (!(error instanceof Refusal) || !isWorded(error.code)) {
    return failureText.in[locale](error instanceof Failure ? error.kind : 'unexpected');
  }
  const { code, values } = error;
  const cause = code === 'invalid_input' && isWorded(values.problem) ? values.problem : code;
  const carrier = CARRIER_IDS.find((id) => id === values.carrier);
  return refusalText.in[locale](cause, {
    ...values,
    ...(carrier && formatCarrierValues(carrier, locale)),
  });
}

export function useErrorText(): (error: unknown) => string {
  const locale = useLocale();
  return useCallback((error) => errorText(error, locale), [locale]);
}
