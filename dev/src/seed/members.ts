import { idOf, type PostalAddress } from '@danchu/domain';
import { setOperator } from '@danchu/functions/services/operators/appoint';
import type { Stage } from '../seeding/stage';
import { CAST, MEMBER_IDS, type MemberId } from './cast';

const STREETS = [
  { postcode: '04004', line1: '서울 마포구 월드컵로13길 22' },
  { postcode: '04779', line1: '서울 성동구 서울숲2길 18' },
  { postcode: '48303', line1: '부산 수영구 광안해변로 197' },
  { postcode: '13561', line1: '경기 성남시 분당구 정자일로 135' },
  { postcode: '34126', line1: '대전 유성구 엑스포로 97' },
] as const;

/** Deals from a list, and starts over at its end. */
export const nth = <const List extends readonly [unknown, ...unknown[]]>(
  list: List,
  index: number,
): List[number] => list[index % list.length] ?? list[0];

const emailOf = (id: MemberId) => CAST[id].email ?? `${id}@danchu.test`;

export function addressOf(id: MemberId): PostalAddress {
  const place = MEMBER_IDS.indexOf(id);
  const phone = `010-0000-${1_000 + place}`;
  return {
    recipient: CAST[id].name,
    phone,
    ...nth(STREETS, place),
    line2: `${2 + (place % 9)}01호`,
  };
}

export async function join({ ctx, callAs }: Stage, id: MemberId) {
  const { nickname, bio = '' } = CAST[id];
  await ctx.auth.createUser({ uid: id, email: emailOf(id), emailVerified: true });
  await callAs(id)('account', 'createProfile', { nickname, acceptTerms: true });

  // Members write these themselves, so there is no call for them.
  const address = { id: idOf(id, 'home'), userId: id, isDefault: true, ...addressOf(id) };
  await ctx.db.doc('addresses', address.id).set(address);
  await ctx.db.doc('users', id).update({ bio });
}

export function addBankAccount({ callAs }: Stage, id: MemberId) {
  const place = MEMBER_IDS.indexOf(id);
  return callAs(id)('account', 'saveBankAccount', {
    bankCode: nth(['004', '088', '090', '020'], place),
    accountNumber: `1100009${52_710 + 137 * place}`,
    holderName: CAST[id].name,
  });
}

export async function seedOperator(stage: Stage) {
  await join(stage, 'operator');
  await setOperator(stage.ctx, emailOf('operator'), true);
}
