import type { Fields } from '@danchu/domain';
import { bannerPicture, type Backdrop, type Piece } from '../pictures';
import { CROWD, type MemberId } from './cast';
import { addressOf } from './members';
import { drawingOf, uploadPhotos, type DemoPiece } from './pieces';
import type { Script } from './script';
import { EULJIRO_PIECES } from './wardrobes/euljiro';
import { MINJI_PIECES } from './wardrobes/minji';

type Terms = Pick<
  Fields<'admin', 'savePromotion'>,
  'id' | 'title' | 'kind' | 'value' | 'valueType' | 'maxUses' | 'maxUsesPerSeller'
>;

function scriptPromotion(
  script: Script,
  pieces: DemoPiece[],
  backdrop: Backdrop,
  daysLeft: number,
  terms: Terms,
) {
  const { stage } = script;
  script.at(4, 'operator', async () => {
    const banner = await bannerPicture(pieces.map(drawingOf), backdrop);
    await stage.callAs('operator')('admin', 'savePromotion', {
      ...terms,
      bannerKey: await stage.upload('operator', banner),
      startsAt: script.hourOf(4, 0),
      endsAt: script.hourOf(-daysLeft, 22),
      active: true,
    });
  });
}

export function scriptPromotions(script: Script) {
  scriptPromotion(script, MINJI_PIECES, 'clay', 21, {
    id: 'welcome',
    title: '찜해 둔 옷 데려가세요',
    kind: 'coupon',
    value: 5_000,
    valueType: 'amount',
    maxUses: 1_000,
  });
  scriptPromotion(script, EULJIRO_PIECES, 'sage', 28, {
    id: 'closet-clearing',
    title: '옷장 비우고 보너스 받기',
    kind: 'payout_bonus',
    value: 3,
    valueType: 'percent',
    maxUsesPerSeller: 20,
  });
}

interface DemoDraw {
  terms: Pick<Fields<'admin', 'saveDraw'>, 'id' | 'title' | 'prizeDescription' | 'winnersCount'>;
  prize: Piece;
  daysAgo: [made: number, opens: number, closes: number];
  entrants: MemberId[];
}

function scriptDraw(script: Script, { terms, prize, daysAgo, entrants }: DemoDraw) {
  const { stage } = script;
  const [made, opens, closes] = daysAgo;
  script.at(made, 'operator', async () =>
    stage.callAs('operator')('admin', 'saveDraw', {
      ...terms,
      ...(await uploadPhotos(stage, 'operator', prize, ['brand_label'])),
      opensAt: script.hourOf(opens, 10),
      closesAt: script.hourOf(closes, 22),
    }),
  );
  for (const id of entrants)
    script.at(opens - 1, id, () => stage.callAs(id)('events', 'enter', { drawId: terms.id }));
}

/** Leaves the operator a prize to ship. */
async function drawWinner({ stage }: Script, drawId: string) {
  const { db } = stage.ctx;
  await stage.callAs('operator')('admin', 'runDraw', { drawId });
  for (const order of await db.list(db.collection('orders').where('drawId', '==', drawId))) {
    const address = addressOf(order.buyerId as MemberId);
    await stage.callAs(order.buyerId)('orders', 'givePrizeAddress', { orderId: order.id, address });
  }
}

export function scriptDraws(script: Script) {
  scriptDraw(script, {
    terms: {
      id: 'knit-draw',
      title: '아모멘토 울 케이블 니트',
      prizeDescription: '버터 색 울 케이블 니트 새 상품, FREE 사이즈예요.',
      winnersCount: 1,
    },
    prize: { shape: 'knit', fabric: 'cable', colour: '#e7cf8f', brand: 'Amomento' },
    daysAgo: [10, 9, 2],
    entrants: [...CROWD, 'buyer'],
  });
  script.at(1, 'operator', () => drawWinner(script, 'knit-draw'));
  scriptDraw(script, {
    terms: {
      id: 'bag-draw',
      title: '오소이 레더 숄더백',
      prizeDescription:
        '소가죽 숄더백 새 상품을 두 분께 드려요. 색상은 브릭이고 더스트백이 함께 갑니다.',
      winnersCount: 2,
    },
    prize: { shape: 'handbag', fabric: 'leather', colour: '#a9482f', brand: 'Osoi' },
    daysAgo: [3, 2, -5],
    entrants: CROWD.slice(0, 14),
  });
  scriptDraw(script, {
    terms: {
      id: 'coat-draw',
      title: '렉토 캐시미어 코트',
      prizeDescription: '네이비 캐시미어 블렌드 코트 새 상품, M 사이즈예요.',
      winnersCount: 1,
    },
    prize: { shape: 'coat', fabric: 'plain', colour: '#2d3a57', brand: 'Recto' },
    daysAgo: [1, -3, -10],
    entrants: [],
  });
}
