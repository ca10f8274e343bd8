import { EMPTY_WARDROBE } from '@danchu/domain';
import { nameKeysOf } from '@danchu/domain/src/indexing';
import { describe, expect, test } from 'vitest';
import type { Member } from '../support/marketplace';
import { openShop, refusalOf, sharedShop, type Shop } from '../support/shop';

describe('editing a wardrobe', () => {
  const shop = sharedShop();
  const wardrobeOf = async ({ id }: Member) => (await shop.get('users', id)).wardrobe;
  const pin = (owner: Member, { id }: { id: string }, pinned = true) =>
    owner.call('wardrobes', 'pin', { itemId: id, pinned });

  test('takes what people type, and leaves the fields that are not given', async () => {
    const owner = await shop.member();
    const coverKey = shop.photo(owner);
    await owner.call('wardrobes', 'editWardrobe', { coverKey });
    await owner.call('wardrobes', 'editWardrobe', {
      styleTags: '#미니멀 #Y2K, y2k, 프렌치 시크',
      heightCm: '１６８cm',
      usualSizes: { top: ' S ', shoes: '240' },
    });
    const dressed = {
      ...EMPTY_WARDROBE,
      coverKey,
      styleTags: ['미니멀', 'Y2K', '프렌치 시크'],
      heightCm: 168,
      usualSizes: { top: 'S', bottom: '', shoes: '240' },
    };
    expect(await wardrobeOf(owner)).toEqual(dressed);

    await owner.call('wardrobes', 'editWardrobe', { coverKey: null, heightCm: '' });
    expect(await wardrobeOf(owner)).toEqual({ ...dressed, coverKey: null, heightCm: null });
  });

  test('names the field that is wrong, and sets nothing that is the server’s', async () => {
    const [owner, other] = await shop.members(2);
    const edit = (fields: object) => owner.call('wardrobes', 'editWardrobe', fields);
    const refusals = await Promise.all(
      [
        { heightCm: '1.68' },
        { heightCm: 300 },
        { styleTags: 'a,b,c,d,e,f' },
        { styleTags: ['가'.repeat(17)] },
        { coverKey: shop.photo(other) },
      ].map((fields) => refusalOf(edit(fields))),
    );
    await edit({ nameKeys: ['x'], pinnedItemIds: ['x'] });

    expect(refusals).toMatchObject([
      { field: 'heightCm', problem: 'invalid_height' },
      { field: 'heightCm', problem: 'invalid_height' },
      { field: 'styleTags', problem: 'too_many_tags' },
      { field: 'styleTags', problem: 'tag_too_long' },
      { code: 'photo_not_yours' },
    ]);
    expect(await wardrobeOf(owner)).toEqual(EMPTY_WARDROBE);
  });

  test('pins up to six, and a deleted piece gives up its place', async () => {
    const owner = await shop.member();
    const [seventh, ...six] = await shop.items(owner, 7);
    for (const item of [...six, six[0]]) await pin(owner, item);
    const newestFirst = six.map(({ id }) => id).reverse();
    expect((await wardrobeOf(owner)).pinnedItemIds).toEqual(newestFirst);
    expect(await refusalOf(pin(owner, seventh))).toEqual({ code: 'too_many_pins', max: 6 });

    await shop.db.doc('items', six[0].id).delete();
    await pin(owner, seventh);
    await pin(owner, six[1], false);
    expect((await wardrobeOf(owner)).pinnedItemIds).toEqual([
      seventh.id,
      ...newestFirst.slice(0, 4),
    ]);
  });

  test('pins no one else’s piece', async () => {
    const [owner, other] = await shop.members(2);
    expect(await refusalOf(pin(owner, await shop.item(other)))).toEqual({ code: 'not_found' });
  });
});

describe('the directory', () => {
  const find = (shop: Shop, text: string, cursor: string | null = null) =>
    shop.signedOut.call('wardrobes', 'findInfluencers', { text, cursor });
  const namesFor = async (shop: Shop, text: string) =>
    (await find(shop, text)).influencers.map(({ nickname }) => nickname);

  async function verified(shop: Shop, nickname: string, socialHandle: string) {
    const [member, operator] = await Promise.all([shop.member({ nickname }), shop.operator()]);
    const { applicationId } = await member.call('wardrobes', 'apply', {
      socialHandle,
      followerClaim: 12_000,
    });
    await operator.call('admin', 'decideApplication', { applicationId, approve: true });
    return { member, operator };
  }

  test('finds influencers by any part of their name or handle', async () => {
    const shop = openShop();
    await Promise.all([
      verified(shop, '빈티지서윤', 'seoyun.closet'),
      verified(shop, 'Minji', 'mj_archive'),
      shop.member({ nickname: '그냥서윤' }),
    ]);

    for (const text of [
      '서윤',
      '티지',
      '서윤'.normalize('NFD'),
      '@SEOYUN.closet',
      'yunclo',
      'closet 빈티지',
      'https://instagram.com/seoyun.closet/',
    ]) {
      expect(await namesFor(shop, text), text).toEqual(['빈티지서윤']);
    }
    expect(await namesFor(shop, '서윤 archive')).toEqual([]);
    expect(await namesFor(shop, '')).toHaveLength(2);
  });

  test('is right straight after a new nickname, and after the badge is revoked', async () => {
    const shop = openShop();
    const { member, operator } = await verified(shop, '빈티지서윤', 'seoyun.closet');

    await member.call('account', 'changeNickname', { nickname: '아카이브하린' });
    expect(await namesFor(shop, '서윤')).toEqual([]);
    expect(await namesFor(shop, '하린')).toEqual(['아카이브하린']);
    expect(await namesFor(shop, 'closet')).toEqual(['아카이브하린']);

    await operator.call('admin', 'revokeInfluencer', { userId: member.id, reason: '계정 양도' });
    expect([await namesFor(shop, '하린'), await namesFor(shop, '')]).toEqual([[], []]);
  });

  test('pages through everyone once, the most followed first, without the suspended', async () => {
    const shop = openShop();
    const model = await shop.get('users', (await shop.influencer()).id);
    const users = Array.from({ length: 46 }, (_, index) => {
      const user = {
        ...model,
        id: `star${index}`,
        nickname: `스타${index}`,
        followerCount: index % 3,
      };
      const record = { ...user.record, suspended: index === 0 };
      return { ...user, record, wardrobe: { ...user.wardrobe, nameKeys: nameKeysOf(user) } };
    });
    await shop.insert('users', users);

    const found = [];
    let cursor: string | null = null;
    do {
      const page = await find(shop, '스타', cursor);
      found.push(...page.influencers);
      cursor = page.cursor;
    } while (cursor);

    expect(found.map(({ id }) => id).sort()).toEqual(
      users
        .slice(1)
        .map(({ id }) => id)
        .sort(),
    );
    const counts = found.map(({ followerCount }) => followerCount);
    expect(counts).toEqual([...counts].sort().reverse());
  });
});
