import type { AccountRefusal } from '../accounts/calls';
import type { DrawRefusal } from '../draws/calls';
import type { HolidayRefusal } from '../holidays/calls';
import type { ItemRefusal } from '../items/calls';
import type { MarketRefusal } from '../markets/calls';
import type { MoneyRefusal } from '../money/calls';
import type { OrderRefusal } from '../orders/calls';
import type { PromotionRefusal } from '../promotions/calls';
import type { SearchRefusal } from '../search/calls';
import type { TrustRefusal } from '../trust/calls';
import type { WardrobeRefusal } from '../wardrobes/calls';

export type CommonRefusal =
  | 'sign_in_required'
  | 'profile_required'
  | 'not_allowed'
  | 'not_found'
  | 'unknown_action'
  | 'invalid_input' // {field, problem} and that problem's own values
  | 'input_too_large'
  | 'too_many_requests' // {minutes}
  | 'busy'
  | 'gateway_not_connected'
  | 'media_not_connected'
  | 'photo_not_yours'
  | 'seller_suspended';

export type FieldRefusal =
  | 'required'
  | 'invalid_value'
  | 'too_short' // {min}
  | 'too_long' // {max}
  | 'too_many_photos' // {max}
  | 'not_whole_won'
  | 'amount_too_low' // {minWon}
  | 'amount_too_high' // {maxWon}
  | 'invalid_email'
  | 'invalid_phone'
  | 'invalid_postcode'
  | 'digits_only'
  | 'invalid_time';

/** Stable codes: the server and the schemas answer with them, and the app translates them. */
export type RefusalCode =
  | CommonRefusal
  | FieldRefusal
  | AccountRefusal
  | DrawRefusal
  | HolidayRefusal
  | ItemRefusal
  | MarketRefusal
  | MoneyRefusal
  | OrderRefusal
  | PromotionRefusal
  | SearchRefusal
  | TrustRefusal
  | WardrobeRefusal;

/** Values for a refusal's message. A name that ends in `Won` is shown as money. */
export type RefusalValues = Record<string, string | number>;

export class Refusal extends Error {
  override name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    readonly values: RefusalValues = {},
  ) {
    super(code);
  }
}

const PROBLEM_PREFIX = 'problem:';

/** A refusal as a schema's message, since Valibot carries only a string. */
export const problem = (code: RefusalCode, values: RefusalValues = {}): string =>
  PROBLEM_PREFIX + JSON.stringify([code, values]);

/** Reads a schema's message back. Valibot's own messages count as `invalid_value`. */
export function readProblem(message: string): Refusal {
  if (!message.startsWith(PROBLEM_PREFIX)) return new Refusal('invalid_value');
  const [code, values]: [RefusalCode, RefusalValues] = JSON.parse(
    message.slice(PROBLEM_PREFIX.length),
  );
  return new Refusal(code, values);
}
