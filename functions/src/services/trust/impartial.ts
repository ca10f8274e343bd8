import { Refusal, type User } from '@danchu/domain';

/** An operator never judges a case in which they have a stake. */
export function requireImpartial(operator: User, partyIds: string[]) {
  if (partyIds.includes(operator.id)) throw new Refusal('own_case');
}
