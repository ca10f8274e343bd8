import type { User } from '../accounts/documents';
import { foldText, foldWords } from '../search/fold';
import { gramsOf, MAX_GRAM_LENGTH } from '../search/keys';
import { readProfile } from '../trust/handles';

type Named = Pick<User, 'nickname' | 'verified'>;

const namesOf = ({ nickname, verified }: Named): string[] =>
  verified ? [nickname, verified.handle].map(foldText) : [];

/** Every run of up to three characters in an influencer's nickname and handle. */
export function nameKeysOf(user: Named): string[] {
  const lengths = Array.from({ length: MAX_GRAM_LENGTH }, (_, index) => index + 1);
  const grams = namesOf(user).flatMap((name) => lengths.flatMap((length) => gramsOf(name, length)));
  return [...new Set(grams)];
}

/** Reads part of a name, a handle or a pasted profile link: one key to query by, and the full test. */
export function readNameQuery(typed: string) {
  const profile = readProfile(typed, 'instagram');
  const words = foldWords(typeof profile === 'string' ? typed : profile.handle);
  const [longest = ''] = [...words].sort((a, b) => b.length - a.length);
  return {
    key: [...longest].slice(-MAX_GRAM_LENGTH).join(''),
    matches: (user: Named) =>
      words.every((word) => namesOf(user).some((name) => name.includes(word))),
  };
}
